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
import { OrganisationEntity } from '../organisations/organisations.entity';
import { PaymentEntity } from '../payments/payments.entity';
import type { SiteRow } from '../sites/sites.entity';
import { listHistory } from './history.service';

const BATCH_SIZE = 1000;

interface Takings {
  vehicleId: string;
  cashMinor: number | null;
  qrMinor: number | null;
}

async function takingsOf({ db }: Context, vehicles: Vehicle[]) {
  const rows = await db
    .createQueryBuilder(PaymentEntity, 'payment')
    .select('"vehicleId"')
    .addSelect(`sum("amountMinor") FILTER (WHERE method = 'cash')`, 'cashMinor')
    .addSelect(`sum("amountMinor") FILTER (WHERE method = 'qr')`, 'qrMinor')
    .where(`"vehicleId" = ANY(:ids) AND status = 'paid'`, { ids: vehicles.map(({ id }) => id) })
    .groupBy('"vehicleId"')
    .getRawMany<Takings>();
  return new Map(rows.map((row) => [row.vehicleId, row]));
}

function columnsFor(
  site: SiteRow,
  currency: string,
  t: Translate,
): [string, (stay: Vehicle, takings?: Takings) => unknown][] {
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
    [terms.settlement.cash, (_, takings) => money(takings?.cashMinor)],
    [terms.settlement.qr, (_, takings) => money(takings?.qrMinor)],
    [t('historyExport.waived'), ({ skip }) => money(skip?.waivedMinor)],
    [t('historyExport.refundDue'), (stay) => money(refundDueMinor(stay))],
    [t('historyExport.skipReason'), ({ skip }) => skip && terms.skipReason[skip.reason]],
    [t('historyExport.skipNote'), ({ skip }) => skip?.note],
  ];
}

/** The filtered History as CSV, a batch at a time, so that any length of it fits in memory. */
export async function* historyCsv(context: Context, site: SiteRow, filter: HistoryFilter, t: Translate) {
  const { currency } = await context.db.manager.findOneByOrFail(OrganisationEntity, { id: site.orgId });
  const columns = columnsFor(site, currency, t);
  yield BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading)]);

  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listHistory(context, site, { ...filter, cursor }, BATCH_SIZE);
    const takings = await takingsOf(context, items);
    yield csvLines(items.map((stay) => columns.map(([, cell]) => cell(stay, takings.get(stay.id)))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
