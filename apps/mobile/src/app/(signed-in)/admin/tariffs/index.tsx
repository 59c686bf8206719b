export { TariffsScreen as default } from '@/features/admin/tariffs/screens';
