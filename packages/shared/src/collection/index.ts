export * from './endpoints';
export * from './paper';
export * from './payee';
export * from './payment-code';
export * from './receipt';
export * from './sales-paper';
