export { CapacityScreen as default } from '@/features/admin/sites/capacity-screen';
