import {
  isRecent,
  type Ledger,
  type Organisation,
  type Payment,
  type Site,
  type TaxDocument,
  type Vehicle,
} from '@keystand/shared';
import { ReplacedTicketEntity } from '../../database/entities/replaced-tickets.entity';
import type { Context } from '../../shared/context';
import type { Closure } from '../../shared/page/closed-page';
import { turnAway } from '../../shared/page/secret-link';
import { findDocuments } from '../ledger/documents.repository';
import { NO_MONEY, readMoney } from '../ledger/ledger.repository';
import { findTicketHolder } from './guest.repository';

export interface Ticket {
  vehicle: Vehicle;
  site: Site;
  organisation: Omit<Organisation, 'createdAt'>;
  ledger: Ledger;
  payments: Payment[];
  documents: TaxDocument[];
  now: string;
}

/** The ticket behind a link, or why there is none. An unknown secret may be a claim that has yet to sync. */
export async function openTicket(
  context: Context,
  secret: string,
  address: string,
): Promise<Ticket | Closure> {
  const closure = await turnAway(context, secret, address);
  if (closure) return closure === 'ended' ? 'broken' : closure;
  return readTicket(context, secret);
}

export async function readTicket(context: Context, secret: string): Promise<Ticket | Closure> {
  const { manager } = context.db;
  const found = await findTicketHolder(manager, secret);
  if (!found) return (await manager.existsBy(ReplacedTicketEntity, { secret })) ? 'replaced' : 'inactive';
  const { vehicle } = found;
  const now = context.clock.now();
  if (!isRecent(vehicle, now)) return 'expired';
  // Before the release, the page needs only the vehicle's own sums.
  const money = vehicle.releaseRequestedAt ? await readMoney(manager, vehicle.id, now) : NO_MONEY;
  return {
    ...found,
    ...money,
    documents: vehicle.handedOverAt ? await findDocuments(manager, vehicle.id) : [],
    now,
  };
}
