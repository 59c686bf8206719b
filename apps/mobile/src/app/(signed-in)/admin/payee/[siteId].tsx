export { PayeeScreen as default } from '@/features/payee/payee-screen';
