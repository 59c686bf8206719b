import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { selectList } from '../../database/sql';
import { toPage } from '../../shared/paging';
import { CASHIER, TRAITS } from './cashiers.repository';
import { type PagedFilter, type Stays, staysInPeriod, staysPastPeriod } from './history-period';
import { hasTerms, whereTermsMatch } from './history-terms';
import { CANDIDATES, searchBackwards } from './search-backwards';

interface PageShape {
  size: number;
  columns: string;
  /** Whether a period also has the cars that arrived in it and left later. */
  withArrivals?: boolean;
}

const PAGE: PageShape = { size: 50, columns: selectList(VehicleEntity, 'vehicle'), withArrivals: true };

export async function findHistoryPage<Row extends Pick<Vehicle, 'id' | 'handedOverAt'> = Vehicle>(
  manager: EntityManager,
  site: SiteRow,
  filter: PagedFilter,
  { size, columns, withArrivals } = PAGE,
) {
  const { to, trait, cashierId, method } = filter;
  const newestOf = (stays: Stays) => {
    const query = stays.select(columns).orderBy({ '"handedOverAt"': 'DESC', 'vehicle.id': 'DESC' });
    if (trait) query.andWhere(TRAITS[trait]);
    if (cashierId) query.andWhere(`${CASHIER} = :cashierId`, { cashierId });
    if (method) query.andWhere(':method = ANY("methodKeys")', { method });
    return whereTermsMatch(query, site.id, filter);
  };
  // The stays behind a report's figure are those that it counted, by their handovers.
  const later =
    withArrivals && to && !trait && !cashierId
      ? await newestOf(staysPastPeriod(manager, site, filter, to))
          .limit(size + 1)
          .getRawMany<Row>()
      : [];
  const period = (source?: string) => staysInPeriod(manager, site, filter, source);
  const rows = hasTerms(filter)
    ? await searchBackwards<Row>(period(), newestOf(period(CANDIDATES)), size + 1 - later.length)
    : await newestOf(period())
        .limit(size + 1)
        .getRawMany<Row>();
  return toPage([...later, ...rows], size, ({ handedOverAt }) => handedOverAt);
}
