import {
  decideCommand,
  isRecent,
  type Ledger,
  type Organisation,
  type Payment,
  Refusal,
  type Site,
  ticketSecret,
  type Vehicle,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import { rateLimit } from '../../shared/rate-limit';
import { NO_MONEY, readMoney } from '../ledger/ledger.repository';
import { changeVehicle } from '../vehicles/commands.service';
import { findTicketHolder, usualWaitMs } from './guest.repository';

// An open page asks 12 times a minute, and a building's guests may all share one address.
const ticketLimit = rateLimit({ name: 'ticket', tries: 120, minutes: 1 });
const addressLimit = rateLimit({ name: 'guest-address', tries: 2400, minutes: 1 });

export interface Ticket {
  vehicle: Vehicle;
  site: Pick<Site, 'name' | 'timezone'>;
  organisation: Omit<Organisation, 'createdAt'>;
  ledger: Ledger;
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
  const { manager } = context.db;
  const now = context.clock.now();
  if (!isRecent(vehicle, now)) return 'expired';
  // Before the release, the page needs only the vehicle's own sums.
  const money = vehicle.releaseRequestedAt ? await readMoney(manager, vehicle.id, now) : NO_MONEY;
  return {
    ...found,
    ...money,
    now,
    usualWaitMs: vehicle.handedOverAt ? null : await usualWaitMs(manager, vehicle.siteId),
  };
}

/** An ordinary release request, by nobody's user. At any stage but Parked it changes nothing. */
export const requestRelease = (context: Context, vehicleId: string) =>
  changeVehicle(context, { vehicleId, origin: null }, (vehicle, facts) =>
    vehicle.state === 'parked'
      ? decideCommand(vehicle, { command: { action: 'request_release' } }, facts)
      : null,
  );
