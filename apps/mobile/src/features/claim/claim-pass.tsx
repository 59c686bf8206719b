import { passFor, searchKey, usesPasses } from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { PassNotice } from '@/features/vehicle/pass-notice';
import { useNow } from '@/lib/api';
import { useBoard } from '@/lib/board';
import { useHeldPasses } from '@/lib/passes';
import { useStand } from '@/lib/session';
import type { ClaimForm } from './claim-values';

/** The pass of the plate or the employee that is being entered. At a site with no passes it watches nothing. */
export function ClaimPass({ form }: { form: ClaimForm }) {
  const { site } = useStand();
  return usesPasses(site) ? <FoundPass form={form} siteId={site.id} /> : null;
}

function FoundPass({ form: { control }, siteId }: { form: ClaimForm; siteId: string }) {
  const [token, plate, customerType, employee] = useWatch({
    control,
    name: ['token', 'plate', 'customerType', 'knownEmployee'],
  });
  const passes = useHeldPasses(siteId);
  const now = useNow(15_000);
  // While it is being saved, this very car is on the board.
  const others = useBoard().vehicles.filter((vehicle) => vehicle.pass && vehicle.token !== searchKey(token));
  const employeeId = (customerType === 'employee' && employee?.id) || null;
  return <PassNotice pass={passFor({ plate, employeeId, claimedAt: now }, passes, others)} at={now} />;
}
