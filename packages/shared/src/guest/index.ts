export * from './endpoints';
export * from './private-links';
