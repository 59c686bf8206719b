export { MonthEndScreen as default } from '@/features/admin/month-end/month-end-screen';
