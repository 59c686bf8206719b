export { TaxDetailsScreen as default } from '@/features/admin/sites/screens';
