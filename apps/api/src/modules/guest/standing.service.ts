import { isOnBoard, type Language, MINUTE_MS, msBetween } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { PrivateLinkEntity } from '../../database/entities/private-links.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Context } from '../../shared/context';
import type { Closure } from '../../shared/page/closed-page';
import { turnAway } from '../../shared/page/secret-link';
import { readTicket, type Ticket } from './guest.service';

/** Long enough to read the receipt at home, and over before the next morning. */
const SHOWN_AFTER_HANDOVER_MS = 8 * 60 * MINUTE_MS;
/** An employee may leave one car on site and come and go in another. */
const STAYS_LOOKED_AT = 5;

/** The ticket of an employee's car that is on site or has lately left, or why there is none. */
export async function openStandingLink(
  context: Context,
  secret: string,
  address: string,
): Promise<{ ticket: Ticket | Closure; language?: Language }> {
  const closure = await turnAway(context, secret, address);
  if (closure) return { ticket: closure };
  const { manager } = context.db;
  const [link] = await manager.find(PrivateLinkEntity, {
    where: { secret, employee: { archivedAt: IsNull() } },
    relations: { employee: { organisation: true } },
  });
  if (!link?.employee) return { ticket: 'ended' };

  const stays = await manager.find(VehicleEntity, {
    select: { ticketSecret: true, state: true, stillToArrive: true, handedOverAt: true },
    where: { employeeId: link.employee.id },
    order: { claimedAt: 'DESC' },
    take: STAYS_LOOKED_AT,
  });
  const now = context.clock.now();
  const stay =
    stays.find(isOnBoard) ??
    stays.find(({ handedOverAt }) => msBetween(handedOverAt ?? now, now) < SHOWN_AFTER_HANDOVER_MS);
  return {
    ticket: stay?.ticketSecret ? await readTicket(context, stay.ticketSecret) : 'noCar',
    language: link.employee.organisation?.language,
  };
}
