export { NewPassScreen as default } from '@/features/passes/new-pass-screen';
