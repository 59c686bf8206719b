export { SitesScreen as default } from '@/features/admin/sites/screens';
