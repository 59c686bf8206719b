import { SiteEntity } from '../../database/entities/sites.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import type { PagedFilter } from './history-period';
import { findHistoryPage } from './history.repository';

export async function findHistorySite({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return db.manager.findOneByOrFail(SiteEntity, { id: siteId });
}

export const listHistory = async (context: Context, user: Requester, filter: PagedFilter) =>
  findHistoryPage(context.db.manager, await findHistorySite(context, user, filter.siteId), filter);
