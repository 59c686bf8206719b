export { createCache } from './cache';
export { storedQuery } from './stored-query';
