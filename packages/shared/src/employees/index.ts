export * from './badges';
export * from './directory';
export * from './endpoints';
export * from './inputs';
export * from './records';
export * from './roster';
