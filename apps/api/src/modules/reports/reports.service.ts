import { addFigures, type Report, type ReportFigures, type ReportFilter } from '@keystand/shared';
import { type DataSource, type EntityManager, In } from 'typeorm';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { currencyOf } from '../organisations/organisations.service';
import { SiteEntity } from '../sites/sites.entity';
import { ARRIVALS, DRIVER_JOBS, HANDOVERS, TAKINGS } from './report-queries';

type SiteDay = Partial<ReportFigures> & { siteId: string; day: string };

interface Handovers extends Pick<Report, 'waivedByReason' | 'waivedByApprover' | 'companies' | 'fetchTime'> {
  charges: SiteDay[];
}

function totalsBy(key: 'siteId' | 'day', rows: SiteDay[]) {
  const totals = new Map<string, ReportFigures>();
  for (const row of rows) totals.set(row[key], addFigures([totals.get(row[key]) ?? {}, row]));
  return totals;
}

/** Queries that see the same moment, so that a payment made meanwhile is in all of them or in none. */
const inSnapshot = <Result>(db: DataSource, read: (manager: EntityManager) => Promise<Result>) =>
  db.transaction('REPEATABLE READ', async (manager) => {
    // Compiling these queries takes longer than running them.
    await manager.query('SET LOCAL jit = off');
    return read(manager);
  });

/** Money counts on the day that it was paid, and everything about a stay on the day of its handover. */
export async function buildReport(context: Context, user: Requester, filter: ReportFilter): Promise<Report> {
  const { db } = context;
  const { siteId, from, to } = filter;
  if (siteId) requireSite(user, siteId);
  const siteIds = siteId ? [siteId] : user.orgSiteIds;
  const values = [siteIds, from, to];

  const currency = await currencyOf(context, user.orgId);
  const sites = await db.manager.find(SiteEntity, { where: { id: In(siteIds) }, order: { name: 'ASC' } });
  const [{ takings, charges, ...handovers }, { arrivals, drivers }] = await Promise.all([
    inSnapshot(db, async (manager) => ({
      takings: await manager.query<SiteDay[]>(TAKINGS, values),
      ...(await manager.query<[Handovers]>(HANDOVERS, values))[0],
    })),
    inSnapshot(db, async (manager) => ({
      arrivals: await manager.query<{ hour: number; arrivals: number }[]>(ARRIVALS, values),
      drivers: await manager.query<Report['drivers']>(DRIVER_JOBS, values),
    })),
  ]);

  const rows = [...takings, ...charges].sort((a, b) => a.day.localeCompare(b.day));
  const bySite = totalsBy('siteId', rows);
  return {
    from,
    to,
    currency,
    ...addFigures(rows),
    days: [...totalsBy('day', rows)].map(([day, figures]) => ({ day, ...figures })),
    sites: sites
      .filter(({ id, archivedAt }) => !archivedAt || bySite.has(id) || id === siteId)
      .map(({ id, name }) => ({ siteId: id, name, ...(bySite.get(id) ?? addFigures([])) })),
    arrivalsByHour: Array.from(
      { length: 24 },
      (_, hour) => arrivals.find((row) => row.hour === hour)?.arrivals ?? 0,
    ),
    drivers,
    ...handovers,
  };
}
