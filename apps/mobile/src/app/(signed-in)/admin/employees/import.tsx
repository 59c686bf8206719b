export { RosterScreen as default } from '@/features/employees/roster/roster-screen';
