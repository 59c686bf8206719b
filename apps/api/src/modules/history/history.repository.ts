import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { selectList } from '../../database/sql';
import { toPage } from '../../shared/paging';
import { CASHIER, TRAITS } from './cashiers.repository';
import { type PagedFilter, staysInPeriod } from './history-period';
import { hasTerms, whereTermsMatch } from './history-terms';
import { CANDIDATES, searchBackwards } from './search-backwards';

const PAGE = { size: 50, columns: selectList(VehicleEntity, 'vehicle') };

export async function findHistoryPage<Row extends Pick<Vehicle, 'id' | 'handedOverAt'> = Vehicle>(
  manager: EntityManager,
  site: SiteRow,
  filter: PagedFilter,
  { size, columns } = PAGE,
) {
  const newestIn = (source?: string) => {
    const query = staysInPeriod(manager, site, filter, source)
      .select(columns)
      .orderBy({ '"handedOverAt"': 'DESC', 'vehicle.id': 'DESC' });
    if (filter.trait) query.andWhere(TRAITS[filter.trait]);
    if (filter.cashierId) query.andWhere(`${CASHIER} = :cashierId`, { cashierId: filter.cashierId });
    return filter.method ? query.andWhere(':method = ANY("methodKeys")', { method: filter.method }) : query;
  };
  const wanted = size + 1;
  const rows = hasTerms(filter)
    ? await searchBackwards<Row>(
        staysInPeriod(manager, site, filter),
        whereTermsMatch(newestIn(CANDIDATES), site.id, filter),
        wanted,
      )
    : await newestIn().limit(wanted).getRawMany<Row>();
  return toPage(rows, size, ({ handedOverAt }) => handedOverAt);
}
