export * from './document-rows';
export * from './drafts';
export * from './endpoints';
export * from './numbers';
export * from './records';
export * from './seller';
export * from './taxes';
