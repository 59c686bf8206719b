export { CashUpsScreen as default } from '@/features/cash-up/cash-ups-screen';
