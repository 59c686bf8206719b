export * from './endpoints';
export * from './words';
