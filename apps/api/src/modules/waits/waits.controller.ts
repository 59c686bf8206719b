import type { waitEndpoints } from '@keystand/shared';
import { requireSite } from '../../shared/access';
import type { Handler } from '../../shared/http/route';
import { listUnshownJobs } from '../drivers/drivers.service';
import { listBookings } from './bookings.service';
import { recentQueue } from './waits.service';

export const forecast: Handler<typeof waitEndpoints.forecast> = async ({ user, params }, context) => {
  requireSite(user, params.id);
  const { waits, nextMinutes } = await recentQueue(context, params.id);
  return {
    waits,
    nextMinutes,
    bookings: await listBookings(context, params.id),
    unshown: await listUnshownJobs(context, params.id),
  };
};
