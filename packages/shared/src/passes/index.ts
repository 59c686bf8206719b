export * from './endpoints';
export * from './inputs';
export * from './price';
export * from './records';
export * from './sales';
export * from './stays';
