export * from './free-wait';
export * from './other-prices';
export * from './price';
export * from './price-list';
export * from './rate';
export * from './tariff';
