import type { EntityManager } from 'typeorm';
import { SiteEntity } from '../../database/entities/sites.entity';
import { longRead } from '../../database/long-read';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { reportTurn } from '../../shared/http/turns';
import { findCashierNames } from './cashiers.repository';
import type { PagedFilter } from './history-period';
import { findHistoryPage } from './history.repository';

export async function findHistorySite({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return db.manager.findOneByOrFail(SiteEntity, { id: siteId });
}

export async function listHistory(
  context: Context,
  user: Requester,
  filter: PagedFilter,
  signal: AbortSignal,
) {
  const { db } = context;
  const site = await findHistorySite(context, user, filter.siteId);
  const read = (manager: EntityManager) => findHistoryPage(manager, site, filter);
  // No index leads to these two, so finding a page may read every stay of the period.
  const page = await (filter.cashierId || filter.trait
    ? reportTurn(user.orgId, () => longRead(db, signal, read))
    : read(db.manager));
  return { ...page, cashiers: await findCashierNames(db.manager, page.items) };
}
