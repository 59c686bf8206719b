export { PassesScreen as default } from '@/features/passes/passes-screen';
