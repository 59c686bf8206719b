import { type BillLine, idFrom, passLength, pricePass } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import {
  findUnbilledMonths,
  insertNewLines,
  type PassBilling,
  type UnbilledMonth,
} from './pass-lines.repository';

type PassLine = BillLine &
  Pick<UnbilledMonth, 'passId' | 'tenantId' | 'passMonth' | 'holder' | 'taxRatePct'> & { passDays: number };

/**
 * A month's line is dated its first day in that month. If the pass's days change afterwards, a further line makes up
 * the difference on its own day. Ids follow from the lines before, so two writers at once make the same line.
 */
function lineFor(month: UnbilledMonth, { siteId, now }: PassBilling): PassLine {
  const { passId, tenantId, passMonth, holder, taxRatePct, lineCount } = month;
  const due = pricePass(month, month);
  return {
    id: idFrom(`${passId} ${passMonth} ${lineCount}`),
    vehicleId: null,
    siteId,
    kind: 'pass',
    payer: 'tenant',
    tenantId,
    feeMinor: due.feeMinor - month.feeMinor,
    taxMinor: due.taxMinor - month.taxMinor,
    reason: null,
    enteredBy: null,
    approvedBy: null,
    at: lineCount === 0 ? month.startsAt : now,
    passId,
    passMonth,
    passDays: Math.max(0, passLength(month)) - month.billedDays,
    holder,
    taxRatePct,
  };
}

/** The lines that `writePassLines` would date in a month or before it. It stores nothing. */
export async function duePassLines(manager: EntityManager, billing: PassBilling) {
  const months = await findUnbilledMonths(manager, billing);
  return months
    .filter(({ lineCount, thisMonth }) => lineCount === 0 || thisMonth <= billing.month)
    .map((month) => lineFor(month, billing));
}

/** Bills tenants for their passes up to a month. Doing it again adds nothing. */
export async function writePassLines(manager: EntityManager, billing: PassBilling) {
  const lines = (await findUnbilledMonths(manager, billing)).map((month) => lineFor(month, billing));
  await insertNewLines(manager, lines);
}
