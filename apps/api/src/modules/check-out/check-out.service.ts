import { Refusal } from '@keystand/shared';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireAnySite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { findSiteLoads } from './check-out.repository';

/** A desk may not open another site's stay, but is told enough to send its guest there. */
export async function lookUpTicket({ db }: Context, user: Requester, ticketSecret: string) {
  requireAnySite(user);
  const [stay] = await db.manager.find(VehicleEntity, {
    where: { ticketSecret, site: { orgId: user.orgId } },
    relations: { site: true },
  });
  if (!stay?.site) throw new Refusal('not_found');
  const { id, siteId, token, handedOverAt, stillToArrive } = stay;
  return { id, siteId, token, handedOverAt, stillToArrive, siteName: stay.site.name };
}

export const listSiteLoads = ({ db }: Context, { orgId }: Requester) => findSiteLoads(db.manager, orgId);
