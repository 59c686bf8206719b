export * from './price';
export * from './records';
