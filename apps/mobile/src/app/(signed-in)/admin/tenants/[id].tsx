export { TenantScreen as default } from '@/features/admin/tenants/screens';
