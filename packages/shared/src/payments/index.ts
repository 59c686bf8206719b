export * from './bill';
export * from './cash';
export * from './endpoints';
export * from './inputs';
export * from './records';
export * from './settle';
