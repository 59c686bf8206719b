import { billingMonth, earliest, monthOf, wallClock } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { duePassLines } from '../ledger/pass-lines.service';
import { type BillingSite, findUnissuedLines, sumUnissuedLines, type TenantLine } from './lines.repository';
import { findIssuedMonths } from './statements.repository';

type Dated = Pick<TenantLine, 'tenantId' | 'localTime'>;

/** Gives a function from any of these lines to the month of the statement that will take it. */
async function billingMonths(manager: EntityManager, siteId: string, lines: Dated[]) {
  const since = monthOf(lines.reduce((first, { localTime }) => earliest(first, localTime), '9999-12'));
  const tenantIds = [...new Set(lines.map(({ tenantId }) => tenantId))];
  const found = await findIssuedMonths(manager, siteId, since, tenantIds);
  const issued = new Set(found.map(({ tenantId, month }) => tenantId + month));
  return ({ tenantId, localTime }: Dated) =>
    billingMonth(monthOf(localTime), (month) => issued.has(tenantId + month));
}

/** The passes' lines that issuing a month would write. */
async function passesToBill(
  manager: EntityManager,
  site: BillingSite,
  billing: { tenantId?: string; month: string; now: string },
) {
  return (await duePassLines(manager, { ...billing, siteId: site.id })).map((line): TenantLine => {
    const { id, tenantId, kind, at, feeMinor, taxMinor, passMonth, passDays } = line;
    const { day, time } = wallClock(at, site.timezone);
    return {
      ...{ id, tenantId, kind, at, feeMinor, taxMinor, passMonth, passDays },
      ...{ vehicleId: null, token: null, plate: null, minutes: null, validatedBy: null },
      totalMinor: feeMinor + taxMinor,
      ratePct: line.taxRatePct,
      name: line.holder,
      localTime: `${day} ${time}`,
    };
  });
}

/** Of lines that are on no statement, or sums of them, those that a month's statements take. */
export async function dueIn<Line extends Dated>(
  manager: EntityManager,
  siteId: string,
  month: string,
  lines: Line[],
) {
  const monthFor = await billingMonths(manager, siteId, lines);
  return lines.filter((line) => monthFor(line) === month);
}

export async function previewLines(
  manager: EntityManager,
  site: BillingSite,
  billing: { tenantId: string; month: string; now: string },
) {
  const passes = await passesToBill(manager, site, billing);
  const stored = await findUnissuedLines(manager, site, billing.tenantId);
  const lines = await dueIn(manager, site.id, billing.month, [...passes, ...stored]);
  return lines.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** Sums of all that a site has still to issue, with passes up to a month, each under its statement's month. */
export async function previewSums(manager: EntityManager, site: BillingSite, month: string, now: string) {
  const passes = await passesToBill(manager, site, { month, now });
  const sums = [
    ...(await sumUnissuedLines(manager, site)),
    ...passes.map((line) => ({ ...line, lineCount: 1 })),
  ];
  const monthFor = await billingMonths(manager, site.id, sums);
  return sums.map((sum) => ({ ...sum, month: monthFor(sum) }));
}
