import { type ClaimInput, employerSponsor, tenantNamed, visitorSponsor } from '@keystand/shared';
import { useSession } from '../session';

/** The tenant that will pay for a customer, by the terms that this phone holds. The server decides afresh. */
export function expectedSponsor(
  siteId: string,
  { customerType, tenantId, employeeId, employee }: Partial<ClaimInput>,
) {
  const { sites, profile } = useSession.getState();
  const tenants = sites?.find(({ id }) => id === siteId)?.tenants ?? [];
  const picked = tenants.find(({ id }) => id === tenantId);
  if (picked && profile) return visitorSponsor(picked, profile.user.role);
  const isListed = customerType === 'employee' && employeeId && employee;
  return isListed ? employerSponsor(tenantNamed(tenants, employee.company)) : null;
}
