export { createCache } from './cache';
