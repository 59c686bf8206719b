export * from './cash-up-slip';
export * from './cash-ups';
export * from './drawer';
export * from './report-page';
export * from './report-tables';
export * from './reports';
export * from './review';
export * from './staff-name';
