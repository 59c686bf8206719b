export { PaymentOptionsScreen as default } from '@/features/admin/sites/screens';
