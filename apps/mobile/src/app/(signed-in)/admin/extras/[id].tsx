export { ExtrasScreen as default } from '@/features/admin/sites/extras-screen';
