export * from './endpoints';
export * from './records';
export * from './rules';
export * from './words';
