export * from './endpoints';
export * from './inputs';
export * from './reception';
export * from './records';
export * from './share';
export * from './terms';
export * from './validations';
