export { PassScreen as default } from '@/features/passes/pass-screen';
