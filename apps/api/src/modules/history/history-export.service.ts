import {
  customerName,
  decimalAmount,
  type HistoryFilter,
  receiptNumber,
  refundDueMinor,
  type Translate,
} from '@keystand/shared';
import type { SiteRow } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';
import { BYTE_ORDER_MARK, csvLines } from '../../shared/csv';
import { currencyOf } from '../organisations/organisations.service';
import { type ExportedStay, findExportBatch } from './history-export.repository';

function columnsFor(currency: string, t: Translate): [string, (stay: ExportedStay) => unknown][] {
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
    [terms.state.claimed, ({ claimed }) => claimed],
    [terms.state.handed_over, ({ handedOver }) => handedOver],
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
  const columns = columnsFor(await currencyOf(context, site.orgId), t);
  yield BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading)]);

  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await findExportBatch(context.db.manager, site, { ...filter, cursor });
    yield csvLines(items.map((stay) => columns.map(([, cell]) => cell(stay))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
