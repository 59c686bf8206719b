import { type ClaimInput, employerSponsor, tenantNamed, visitorSponsor } from '@keystand/shared';
import { directoryOf } from '../directory';
import { useSession } from '../session';

/** The tenant that will pay for a customer, by the terms that this phone holds. The server decides afresh. */
export function expectedSponsor(
  siteId: string,
  { customerType, tenantId, employeeId, employee }: Partial<ClaimInput>,
) {
  const { sites, profile } = useSession.getState();
  const tenants = sites?.find(({ id }) => id === siteId)?.tenants ?? [];
  const picked = tenants.find(({ id }) => id === tenantId);
  if (!profile) return null;
  if (picked) return visitorSponsor(picked, profile.user.role);
  const { unverifiedIds = [] } = directoryOf(profile.user.orgId).current();
  const isVerified = customerType === 'employee' && employeeId && !unverifiedIds.includes(employeeId);
  return isVerified && employee ? employerSponsor(tenantNamed(tenants, employee.company)) : null;
}
