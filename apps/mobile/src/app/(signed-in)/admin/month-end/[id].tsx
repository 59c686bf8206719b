export { StatementScreen as default } from '@/features/admin/month-end/statement-screen';
