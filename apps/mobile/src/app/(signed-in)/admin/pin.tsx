export { PinScreen as default } from '@/features/admin/pin-screen';
