export { OrganisationScreen as default } from '@/features/admin/organisation-screen';
