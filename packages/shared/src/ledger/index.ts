export * from './balance';
export * from './entries';
export * from './figures';
export * from './records';
