export * from './forecast';
export * from './order';
export * from './pace';
