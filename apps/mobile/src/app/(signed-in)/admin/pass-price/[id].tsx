export { PassPriceScreen as default } from '@/features/passes/price-screen';
