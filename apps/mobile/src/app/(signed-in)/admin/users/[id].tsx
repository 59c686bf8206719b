export { UserScreen as default } from '@/features/admin/users/screens';
