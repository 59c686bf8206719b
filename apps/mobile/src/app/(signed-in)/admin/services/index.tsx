export { ServicesScreen as default } from '@/features/admin/services/screens';
