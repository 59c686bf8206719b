import {
  customerName,
  decimalAmount,
  type HistoryFilter,
  receiptNumber,
  refundDueMinor,
  type Translate,
  type Vehicle,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import { BYTE_ORDER_MARK, csvLines } from '../../shared/csv';
import { currencyOf } from '../organisations/organisations.service';
import type { SiteRow } from '../sites/sites.entity';
import { listHistory } from './history.service';

const fields = [
  'id',
  'token',
  'plate',
  'make',
  'colour',
  'customerType',
  'visitorName',
  'employeeName',
  'employeeCompany',
  'claimedAt',
  'handedOverAt',
  'billedMinutes',
  'settlement',
  'feeMinor',
  'taxMinor',
  'totalMinor',
  'paidMinor',
  'skip',
] as const;

interface Stay extends Pick<Vehicle, (typeof fields)[number]> {
  takings: Record<'cash' | 'qr', number | null>;
}

const TAKINGS = `(
  SELECT json_build_object(
    'cash', sum("amountMinor") FILTER (WHERE method = 'cash'), 'qr', sum("amountMinor") FILTER (WHERE method = 'qr'))
  FROM payments WHERE "vehicleId" = vehicle.id AND status = 'paid') AS takings`;

const BATCH = { size: 1000, columns: [...fields.map((name) => `"${name}"`), TAKINGS].join(', ') };

function columnsFor(site: SiteRow, currency: string, t: Translate): [string, (stay: Stay) => unknown][] {
  // Swedish writes `2027-03-28 02:20`, which every spreadsheet reads as a date.
  const clock = new Intl.DateTimeFormat('sv', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone: site.timezone,
  });
  const local = (moment: string | null) => moment && clock.format(new Date(moment));
  const money = (amountMinor: number | null | undefined) => decimalAmount(amountMinor ?? 0, currency);
  const terms = t('terms', { returnObjects: true });
  return [
    [t('historyExport.receipt'), ({ id }) => receiptNumber(id)],
    [t('historyExport.token'), ({ token }) => token],
    [t('historyExport.plate'), ({ plate }) => plate],
    [t('historyExport.make'), ({ make }) => make],
    [t('historyExport.colour'), ({ colour }) => colour],
    [t('historyExport.customerType'), ({ customerType }) => terms.customerType[customerType]],
    [t('historyExport.name'), customerName],
    [t('historyExport.company'), ({ employeeCompany }) => employeeCompany],
    [terms.state.claimed, ({ claimedAt }) => local(claimedAt)],
    [terms.state.handed_over, ({ handedOverAt }) => local(handedOverAt)],
    [t('historyExport.minutes'), ({ billedMinutes }) => billedMinutes],
    [t('historyExport.method'), ({ settlement }) => settlement && terms.settlement[settlement]],
    [t('historyExport.currency'), () => currency],
    [terms.charge.fee, ({ feeMinor }) => money(feeMinor)],
    [terms.charge.tax, ({ taxMinor }) => money(taxMinor)],
    [terms.charge.total, ({ totalMinor }) => money(totalMinor)],
    [terms.settlement.cash, ({ takings }) => money(takings.cash)],
    [terms.settlement.qr, ({ takings }) => money(takings.qr)],
    [t('historyExport.waived'), ({ skip }) => money(skip?.waivedMinor)],
    [t('historyExport.refundDue'), (stay) => money(refundDueMinor(stay))],
    [t('historyExport.skipReason'), ({ skip }) => skip && terms.skipReason[skip.reason]],
    [t('historyExport.skipNote'), ({ skip }) => skip?.note],
  ];
}

/** The filtered History as CSV, a batch at a time, so that any length of it fits in memory. */
export async function* historyCsv(context: Context, site: SiteRow, filter: HistoryFilter, t: Translate) {
  const columns = columnsFor(site, await currencyOf(context, site.orgId), t);
  yield BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading)]);

  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listHistory<Stay>(context, site, { ...filter, cursor }, BATCH);
    yield csvLines(items.map((stay) => columns.map(([, cell]) => cell(stay))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
