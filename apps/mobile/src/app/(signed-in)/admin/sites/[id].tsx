export { SiteScreen as default } from '@/features/admin/sites/screens';
