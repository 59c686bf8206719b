export * from './price';
export * from './tariff';
