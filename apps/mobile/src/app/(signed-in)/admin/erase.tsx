export { EraseScreen as default } from '@/features/erasure/erase-screen';
