import {
  DAY_MS,
  decideCommand,
  msBetween,
  type Organisation,
  type Payment,
  Refusal,
  type Site,
  ticketSecret,
  type Vehicle,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import { rateLimit } from '../../shared/rate-limit';
import { listPayments } from '../payments/payments.service';
import { changeVehicle } from '../vehicles/commands.service';
import { findTicketHolder, usualWaitMs } from './guest.repository';

const KEPT_AFTER_HANDOVER_MS = 7 * DAY_MS;

// An open page asks 12 times a minute, and a building's guests may all share one address.
const ticketLimit = rateLimit({ name: 'ticket', tries: 120, minutes: 1 });
const addressLimit = rateLimit({ name: 'guest-address', tries: 2400, minutes: 1 });

export interface Ticket {
  vehicle: Vehicle;
  site: Pick<Site, 'name' | 'timezone'>;
  organisation: Omit<Organisation, 'createdAt'>;
  payments: Payment[];
  /** Null where the site has no recent fetches to go by. */
  usualWaitMs: number | null;
  now: string;
}

export type Closure = 'broken' | 'inactive' | 'expired' | 'busy';

async function isWithinLimits(context: Context, secret: string, address: string) {
  try {
    await addressLimit.spend(context, address);
    await ticketLimit.spend(context, secret);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The ticket behind a link, or why there is none. An unknown secret may be a claim that has yet to sync. */
export async function openTicket(
  context: Context,
  secret: string,
  address: string,
): Promise<Ticket | Closure> {
  if (!ticketSecret.safeParse(secret).success) return 'broken';
  if (!(await isWithinLimits(context, secret, address))) return 'busy';

  const found = await findTicketHolder(context.db.manager, secret);
  if (!found) return 'inactive';
  const { vehicle } = found;
  const ticket = { ...found, payments: [], usualWaitMs: null, now: context.clock.now() };

  if (!vehicle.handedOverAt) {
    return { ...ticket, usualWaitMs: await usualWaitMs(context.db.manager, vehicle.siteId) };
  }
  if (msBetween(vehicle.handedOverAt, ticket.now) >= KEPT_AFTER_HANDOVER_MS) return 'expired';
  return { ...ticket, payments: await listPayments(context, vehicle.id) };
}

/** An ordinary release request, by nobody's user. At any stage but Parked it changes nothing. */
export const requestRelease = (context: Context, vehicleId: string) =>
  changeVehicle(context, { vehicleId, origin: null }, (vehicle, facts) =>
    vehicle.state === 'parked'
      ? decideCommand(vehicle, { command: { action: 'request_release' } }, facts)
      : null,
  );
