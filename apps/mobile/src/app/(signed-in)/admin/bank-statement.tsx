export { StatementScreen as default } from '@/features/bank-statement/statement-screen';
