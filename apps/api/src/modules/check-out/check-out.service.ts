import { Refusal } from '@keystand/shared';
import { ReplacedTicketEntity } from '../../database/entities/replaced-tickets.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireAnySite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { findSiteLoads } from './check-out.repository';

/** A desk may not open another site's stay, but is told enough to send its guest there. */
export async function lookUpTicket({ db }: Context, user: Requester, ticketSecret: string) {
  requireAnySite(user);
  const site = { orgId: user.orgId };
  const [stay] = await db.manager.find(VehicleEntity, {
    where: { ticketSecret, site },
    relations: { site: true },
  });
  if (!stay?.site) {
    const isReplaced = await db.manager.existsBy(ReplacedTicketEntity, {
      secret: ticketSecret,
      vehicle: { site },
    });
    throw new Refusal(isReplaced ? 'ticket_replaced' : 'not_found');
  }
  const { id, siteId, token, handedOverAt, stillToArrive } = stay;
  return { id, siteId, token, handedOverAt, stillToArrive, siteName: stay.site.name };
}

export const listSiteLoads = ({ db }: Context, { orgId }: Requester) => findSiteLoads(db.manager, orgId);
