export { KeyCheckScreen as default } from '@/features/key-check/key-check-screen';
