export * from './car-words';
export * from './endpoints';
export * from './known-cars';
export * from './makes';
export * from './plate-readings';
export * from './plates';
export * from './tokens';
