import type { Vehicle } from '@keystand/shared';
import { selectList } from '../../database/sql';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import { SiteEntity, type SiteRow } from '../sites/sites.entity';
import { VehicleEntity } from '../vehicles/vehicles.entity';
import { type PagedFilter, staysInPeriod } from './history-period';
import { hasTerms, whereTermsMatch } from './history-terms';
import { searchBackwards } from './search-backwards';

const PAGE = { size: 50, columns: selectList(VehicleEntity, 'vehicle') };

export async function findHistorySite({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return db.manager.findOneByOrFail(SiteEntity, { id: siteId });
}

export async function listHistory<Row extends Pick<Vehicle, 'id' | 'handedOverAt'> = Vehicle>(
  { db }: Context,
  site: SiteRow,
  filter: PagedFilter,
  { size, columns } = PAGE,
) {
  const period = staysInPeriod(db, site, filter);
  const matches = period.clone().select(columns);
  if (filter.method) matches.andWhere('settlement = :method', { method: filter.method });

  const rows = hasTerms(filter)
    ? await searchBackwards<Row>(period, whereTermsMatch(matches, site.id, filter), size + 1)
    : await matches
        .orderBy({ '"handedOverAt"': 'DESC', 'vehicle.id': 'DESC' })
        .limit(size + 1)
        .getRawMany<Row>();
  return toPage(rows, size, ({ handedOverAt }) => handedOverAt);
}
