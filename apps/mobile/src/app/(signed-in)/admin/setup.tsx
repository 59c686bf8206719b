export { SetupScreen as default } from '@/features/admin/setup/setup-screen';
