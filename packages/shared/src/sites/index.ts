export * from './endpoints';
export * from './inputs';
export * from './records';
export * from './tax-details';
