export * from './bill';
export * from './cash';
export * from './endpoints';
export * from './inputs';
export * from './qr';
export * from './records';
export * from './round-amounts';
export * from './settle';
