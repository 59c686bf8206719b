export { ServiceScreen as default } from '@/features/admin/services/screens';
