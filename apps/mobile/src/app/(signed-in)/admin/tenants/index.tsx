export { TenantsScreen as default } from '@/features/admin/tenants/screens';
