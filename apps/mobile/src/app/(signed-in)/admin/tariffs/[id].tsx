export { TariffScreen as default } from '@/features/admin/tariffs/screens';
