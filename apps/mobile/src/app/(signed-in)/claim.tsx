export { ClaimScreen as default } from '@/features/claim/claim-screen';
