export * from './endpoints';
export * from './inputs';
export * from './records';
