import {
  customerName,
  type HistoryFilter,
  type LedgerFigures,
  ledgerFigures,
  nameOrDeleted,
  refundDueMinor,
  settlementsOf,
  shiftDay,
  sumCharges,
  type Translate,
  unpaidMinor,
} from '@keystand/shared';
import type { SiteRow } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';
import { type Cell, cells } from '../../shared/exports';
import { currencyOf } from '../organisations/organisations.service';
import {
  exportBatches,
  type ExportedStay,
  findChangedLater,
  findUsedExtras,
  type UsedExtras,
} from './history-export.repository';

type StaySums = LedgerFigures & Record<'priceMinor' | 'refundDueMinor' | 'unpaidMinor', number>;

/** A bill's lines, and refunds after the handover, count on their own days, as in the report. */
function sumsFor(stay: ExportedStay, { from = '', to = '9999' }: HistoryFilter): StaySums {
  const isInPeriod = ({ day }: { day: string }) => day >= from && day <= to;
  const endedEarlier = stay.handedOver < from;
  const lines = stay.lines.filter(isInPeriod);
  const movements = stay.movements.filter((row) =>
    row.kind === 'refund' && row.day > stay.handedOver ? isInPeriod(row) : !endedEarlier,
  );
  // Spreading objects this wide would take a third of an export's time.
  return Object.assign(ledgerFigures({ lines, movements }), {
    priceMinor: sumCharges(lines.filter(({ kind }) => kind === 'parking')).totalMinor,
    refundDueMinor: endedEarlier ? 0 : refundDueMinor(stay),
    unpaidMinor: endedEarlier ? 0 : unpaidMinor(stay),
  });
}

/** One that belongs to an extra is left out at a site that has never used it. */
type Column = [heading: string, cell: (stay: ExportedStay, sums: StaySums) => Cell, extra?: keyof UsedExtras];

function columnsFor(currency: string, t: Translate): Column[] {
  const money = (amountMinor: number) => cells.money(amountMinor, currency);
  const terms = t('terms', { returnObjects: true });
  return [
    [t('historyExport.receipt'), ({ receiptNumber }) => receiptNumber],
    [t('historyExport.token'), ({ token }) => token],
    [t('historyExport.plate'), ({ plate }) => plate],
    [t('historyExport.make'), ({ make }) => make],
    [t('historyExport.colour'), ({ colour }) => colour],
    [t('historyExport.customerType'), ({ customerType }) => terms.customerType[customerType]],
    [t('historyExport.name'), customerName],
    [t('historyExport.company'), ({ employeeCompany }) => employeeCompany],
    [terms.state.claimed, ({ claimed }) => cells.moment(claimed)],
    [terms.state.handed_over, ({ handedOver }) => cells.moment(handedOver)],
    [t('historyExport.minutes'), ({ billedMinutes }) => billedMinutes],
    [
      t('historyExport.method'),
      (stay) =>
        settlementsOf(stay)
          .map((way) => terms.settlement[way])
          .join(' + '),
    ],
    [t('historyExport.currency'), () => currency],
    [terms.charge.fee, (_, { feeMinor }) => money(feeMinor)],
    [terms.charge.tax, (_, { taxMinor }) => money(taxMinor)],
    [terms.charge.total, (_, { feeMinor, taxMinor }) => money(feeMinor + taxMinor)],
    [terms.settlement.cash, (_, sums) => money(sums.cashMinor)],
    [terms.settlement.qr, (_, sums) => money(sums.qrMinor)],
    [t('historyExport.waived'), (_, sums) => money(sums.waivedMinor)],
    [t('historyExport.refundDue'), (_, sums) => money(sums.refundDueMinor)],
    [t('historyExport.skipReason'), ({ skip }) => skip && terms.skipReason[skip.reason]],
    [t('historyExport.skipNote'), ({ skip }) => skip?.note],
    [terms.settlement.card, (_, sums) => money(sums.cardMinor), 'cards'],
    [t('receipt.tip'), (_, sums) => money(sums.tipMinor), 'tips'],
    [t('historyExport.refunded'), (_, sums) => money(sums.refundedMinor)],
    [t('receipt.unpaid'), (_, sums) => money(sums.unpaidMinor)],
    [t('receipt.tariffPrice'), (_, sums) => money(sums.priceMinor)],
    [t('receipt.undercharge'), (_, sums) => money(sums.underchargedMinor)],
    [t('receipt.goodwill'), (_, sums) => money(sums.goodwillMinor)],
    [t('receipt.rounding'), (_, sums) => money(sums.roundingMinor), 'rounding'],
    [t('tenants.tenant'), ({ validation }) => validation?.tenantName, 'tenants'],
    [t('tenants.billed'), (_, sums) => money(sums.tenantMinor), 'tenants'],
    [t('cashiers.cashier'), ({ cashier }) => (cashier === null ? null : nameOrDeleted(cashier, t))],
  ];
}

/**
 * The filtered History's rows, a batch at a time, so that any length of it fits in memory.
 * Earlier stays that had a refund or a line in the period follow it.
 */
export async function* historyRows(context: Context, site: SiteRow, filter: HistoryFilter, t: Translate) {
  const { manager } = context.db;
  const used = await findUsedExtras(manager, site.id);
  const columns = columnsFor(await currencyOf(context, site.orgId), t).filter(
    ([, , extra]) => !extra || used[extra],
  );
  yield [columns.map(([heading]) => cells.heading(heading))];

  function cellsOf(stay: ExportedStay) {
    const sums = sumsFor(stay, filter);
    return columns.map(([, cell]) => cell(stay, sums));
  }
  for await (const stays of exportBatches(manager, site, filter)) yield stays.map(cellsOf);

  if (!filter.from) return;
  const ids = await findChangedLater(manager, site, filter.from, filter.to);
  for await (const stays of exportBatches(manager, site, {
    ...filter,
    from: undefined,
    to: shiftDay(filter.from, -1),
    ids,
  })) {
    yield stays.map(cellsOf);
  }
}
