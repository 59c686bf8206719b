import {
  dayInZone,
  hasTerms,
  indexBy,
  latest,
  type MonthEnd,
  monthOf,
  Refusal,
  setOffCredits,
  shiftMonth,
  type SiteMonth,
  type StatementSummary,
  sumBy,
  sumCharges,
  type TenantStatement,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { SiteEntity } from '../../database/entities/sites.entity';
import { StatementEntity, type StatementRow } from '../../database/entities/statements.entity';
import { TenantEntity } from '../../database/entities/tenants.entity';
import { longRead } from '../../database/long-read';
import type { Context } from '../../shared/context';
import { fairTurns } from '../../shared/http/turns';
import { type BillingSite, findIssuedLines } from './lines.repository';
import { previewLines, previewSums } from './previews.service';
import { findRemittances } from './remittances.repository';
import {
  findBillingSites,
  findIssued,
  findParties,
  type IssuedRow,
  type Party,
} from './statements.repository';

/** Month end holds two connections at most, and waits for no report. */
export const statementTurn = fairTurns({ inAll: 2, each: 1 });

/** A deleted site's tenants are still billed, and still pay. */
export const findBillingSite = (manager: EntityManager, id: string) =>
  manager.findOneByOrFail(SiteEntity, { id });

export const monthAt = (now: string, { timezone }: BillingSite) => monthOf(dayInZone(now, timezone));

export async function listBillingSites({ db: { manager } }: Context, orgId: string) {
  const tenants = (await manager.findBy(TenantEntity, { orgId })).filter(hasTerms);
  return findBillingSites(manager, orgId, [...new Set(tenants.flatMap(({ siteIds }) => siteIds))]);
}

/** Reads at one moment, so that a statement which is issued meanwhile is seen either as a preview or as issued. */
async function readAtSite<Result>(
  { db }: Context,
  siteId: string,
  read: (manager: EntityManager, site: BillingSite) => Promise<Result>,
) {
  const site = await findBillingSite(db.manager, siteId);
  const { signal } = new AbortController();
  return statementTurn(site.orgId, () => longRead(db, signal, (manager) => read(manager, site)));
}

/** A tenant's credits are set against its own debts, with those of any tenant that it has taken over. */
function withDebts(rows: IssuedRow[]) {
  const rowsOf = indexBy(rows, ({ payerId }) => [payerId]);
  return [...new Set(rows.map(({ payerId }) => payerId))].flatMap((payerId) =>
    setOffCredits(rowsOf(payerId)),
  );
}

async function findIssuedTo(
  manager: EntityManager,
  { tenantId, payerId }: Party,
  { siteId, month }: SiteMonth,
) {
  const rows = withDebts(await findIssued(manager, siteId, month, payerId));
  return rows.find((row) => row.tenantId === tenantId && row.month === month);
}

/** What a statement has in credit, once its tenant's debts are met. */
export async function creditOn(manager: EntityManager, orgId: string, statement: StatementRow) {
  const [party] = await findParties(manager, orgId, [statement.tenantId]);
  const row = party && (await findIssuedTo(manager, party, statement));
  return Math.max(0, -(row?.owedMinor ?? 0));
}

const tenantOf = ({ payerId, buyer, ...tenant }: Party) => tenant;

function issuedSummary(party: Party, row: IssuedRow & { owedMinor: number }): StatementSummary {
  const { tenantId, payerId, linkSecret, month, lineCount, feeMinor, taxMinor, totalMinor, ...issued } = row;
  return { ...tenantOf(party), month, lineCount, feeMinor, taxMinor, totalMinor, issued };
}

const previewSummary = (
  party: Party,
  month: string,
  parts: { feeMinor: number; taxMinor: number; lineCount?: number }[],
): StatementSummary => ({
  ...tenantOf(party),
  ...sumCharges(parts),
  month,
  lineCount: sumBy(parts, ({ lineCount = 1 }) => lineCount),
  issued: null,
});

/** Without a month, it opens on the first that is still to issue, or else on the last one if that was billed. */
export const readMonthEnd = (
  context: Context,
  { siteId, month: asked }: { siteId: string; month?: string },
) =>
  readAtSite(context, siteId, async (manager, site): Promise<MonthEnd> => {
    const now = context.clock.now();
    const currentMonth = monthAt(now, site);
    const sums = await previewSums(manager, site, latest(asked ?? currentMonth, currentMonth), now);
    const unissuedMonths = [...new Set(sums.map((sum) => sum.month))]
      .filter((one) => one < currentMonth)
      .sort();
    const last = await manager.findOneBy(StatementEntity, { siteId, month: shiftMonth(currentMonth, -1) });
    const month = asked ?? unissuedMonths[0] ?? last?.month ?? currentMonth;

    const rows = withDebts(await findIssued(manager, siteId, month));
    const rowsOf = indexBy(rows, ({ tenantId }) => [tenantId]);
    const sumsOf = indexBy(sums, (sum) => (sum.month === month ? [sum.tenantId] : []));
    const tenantIds = [...new Set([...rows, ...sums].map(({ tenantId }) => tenantId))];
    const all = (await findParties(manager, site.orgId, tenantIds)).flatMap((party) => {
      const parts = sumsOf(party.tenantId);
      const issued = rowsOf(party.tenantId).map((row) => issuedSummary(party, row));
      return parts.length > 0 ? [...issued, previewSummary(party, month, parts)] : issued;
    });
    return {
      month,
      currentMonth,
      unissuedMonths,
      statements: all.filter((statement) => statement.month === month),
      unsettled: all.filter(({ issued }) => issued?.owedMinor).sort((a, b) => a.month.localeCompare(b.month)),
    };
  });

export const readStatement = (
  context: Context,
  { siteId, tenantId, month }: SiteMonth & { tenantId: string },
) =>
  readAtSite(context, siteId, async (manager, site): Promise<TenantStatement> => {
    const now = context.clock.now();
    const [party] = await findParties(manager, site.orgId, [tenantId]);
    if (!party) throw new Refusal('not_found');
    const row = await findIssuedTo(manager, party, { siteId, month });
    const lines = row
      ? await findIssuedLines(manager, site, row.id)
      : await previewLines(manager, site, { tenantId, month, now });
    return {
      ...(row ? issuedSummary(party, row) : previewSummary(party, month, lines)),
      timezone: site.timezone,
      currentMonth: monthAt(now, site),
      lines: lines.map(({ tenantId: _, ...line }) => line),
      payments: row ? await findRemittances(manager, row.id) : [],
      url: row ? `${context.settings.PUBLIC_URL}/s/${row.linkSecret}` : null,
    };
  });
