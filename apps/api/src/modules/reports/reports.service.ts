import {
  addFigures,
  hasTaxDetails,
  ledgerFigures,
  refundDueMinor,
  type Report,
  type ReportFigures,
  type ReportFilter,
  unpaidMinor,
} from '@keystand/shared';
import { In } from 'typeorm';
import { SiteEntity } from '../../database/entities/sites.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { reportTurn } from '../../shared/http/turns';
import { currencyOf } from '../organisations/organisations.service';
import { readReportRows, type SiteDay } from './reports.repository';

function totalsBy(key: 'siteId' | 'day', rows: (SiteDay & Partial<ReportFigures>)[]) {
  const totals = new Map<string, ReportFigures>();
  for (const row of rows) totals.set(row[key], addFigures([totals.get(row[key]) ?? {}, row]));
  return totals;
}

export async function findReportSites({ db }: Context, user: Requester, { siteId }: ReportFilter) {
  if (siteId) requireSite(user, siteId);
  const siteIds = siteId ? [siteId] : user.orgSiteIds;
  const sites = await db.manager.find(SiteEntity, { where: { id: In(siteIds) }, order: { name: 'ASC' } });
  return { sites, siteIds };
}

/** Money counts on the day that it was paid, and everything about a stay on the day of its handover. */
export async function buildReport(
  context: Context,
  user: Requester,
  filter: ReportFilter,
  signal: AbortSignal,
): Promise<Report> {
  const { db } = context;
  const { siteId, from, to } = filter;
  const { sites, siteIds } = await findReportSites(context, user, filter);
  const currency = await currencyOf(context, user.orgId);
  const { movements, lines, balances, arrivals, drivers, ...handovers } = await reportTurn(user.orgId, () =>
    readReportRows(db, siteIds, filter, signal),
  );

  const rows = [
    ...movements.map((sum) => ({ ...sum, ...ledgerFigures({ lines: [], movements: [sum] }) })),
    ...lines.map((sum) => ({ ...sum, ...ledgerFigures({ lines: [sum], movements: [] }) })),
    ...balances.map((sum) => {
      const account = { ...sum, state: 'handed_over' } as const;
      return { ...sum, refundDueMinor: refundDueMinor(account), unpaidMinor: unpaidMinor(account) };
    }),
  ].sort((a, b) => a.day.localeCompare(b.day));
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
    hasTaxDetails:
      sites.some(hasTaxDetails) ||
      (await db.manager.existsBy(SiteEntity, { id: In(siteIds), hadTaxDetails: true })),
    ...handovers,
  };
}
