import { z } from 'zod';
import type { Driver } from './accounts/records';
import { endpoint, idParams } from './endpoint';
import type { Vehicle } from './vehicles/records';

export const HEARTBEAT_MS = 15_000;

/** Something that phones cache has changed, and should be loaded again. */
export type ChangedTopic =
  'sites' | 'drivers' | 'employees' | 'profile' | 'payments' | 'erasures' | 'passes' | 'bookings';

/** The stream's event names, each with the JSON that it carries. */
export interface StreamEvents {
  /** Every change from here on will arrive, so load the board now. The server ends a stream that has a gap. */
  ready: Record<string, never>;
  heartbeat: Record<string, never>;
  vehicle: Vehicle;
  /** A vehicle that this driver could see is no longer theirs to see. */
  vehicle_gone: Pick<Vehicle, 'id' | 'version'>;
  driver: Driver;
  changed: { topic: ChangedTopic };
}

export const streamEndpoints = {
  site: endpoint({
    method: 'get',
    path: '/sites/:id/events',
    access: 'staff',
    summary: 'A site’s changes as server-sent events',
    params: idParams,
    media: 'text/event-stream',
    reply: z.unknown(),
  }),
};
