export { BankScreen as default } from '@/features/payee/bank-screen';
