export * from './payee';
