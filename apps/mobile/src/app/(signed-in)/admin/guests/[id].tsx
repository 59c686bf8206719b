export { GuestsScreen as default } from '@/features/admin/sites/guests-screen';
