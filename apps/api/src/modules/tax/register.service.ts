import { type ReportFilter, stayReference, type TaxAtRate, type Translate } from '@keystand/shared';
import { In } from 'typeorm';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';
import { type Cell, cells } from '../../shared/exports';
import { currencyOf } from '../organisations/organisations.service';
import { registerTotals, untaxedMinor } from './register-totals';
import { findPartNames, registerBatches, type RegisterEntry } from './register.repository';

/** A document has a row for each tax rate. What belongs to no rate is on its first. */
interface Amounts extends Omit<TaxAtRate, 'ratePct'> {
  ratePct: number | null;
  untaxedMinor?: number;
  refundedMinor?: number;
}

const NO_TAX = { ratePct: null, feeMinor: 0, taxMinor: 0, parts: [] };

function amountsOf(entry: RegisterEntry): Amounts[] {
  const [first = NO_TAX, ...others] = entry.taxes;
  return [{ ...first, untaxedMinor: untaxedMinor(entry), refundedMinor: entry.refundedMinor }, ...others];
}

type Column = [heading: string, cell: (entry: RegisterEntry, amounts: Amounts) => Cell];

function columnsFor(currency: string, partNames: string[], t: Translate): Column[] {
  const money = (amountMinor = 0) => cells.money(amountMinor, currency);
  const kinds = t('tax.kinds', { returnObjects: true });
  const partColumn = (name: string): Column => [
    name,
    (_, { parts }) => money(parts.find((part) => part.name === name)?.taxMinor),
  ];
  return [
    [t('tax.number'), ({ number }) => number],
    [t('tax.register.kind'), ({ kind }) => kinds[kind]],
    [t('tax.date'), ({ dated }) => cells.moment(dated)],
    [t('tax.issued'), ({ issued }) => cells.moment(issued)],
    [t('tax.register.site'), ({ seller }) => seller.siteName],
    [t('tax.site.legalName'), ({ seller }) => seller.name],
    [t('tax.register.sellerTaxId'), ({ seller }) => seller.taxId],
    [t('tax.billedTo'), ({ buyer }) => buyer && buyer.name],
    [t('tax.register.buyerTaxId'), ({ buyer }) => buyer && buyer.taxId],
    [t('tax.address'), ({ buyer }) => buyer && buyer.address],
    [t('tax.terms.other.serviceCode'), ({ seller }) => seller.serviceCode],
    [t('historyExport.currency'), () => currency],
    [t('tax.register.rate'), (_, { ratePct }) => ratePct],
    [t('tax.taxable'), (_, { feeMinor }) => money(feeMinor)],
    ...partNames.map(partColumn),
    [t('terms.charge.tax'), (_, { taxMinor }) => money(taxMinor)],
    [t('receipt.rounding'), (_, amounts) => money(amounts.untaxedMinor)],
    [
      t('terms.charge.total'),
      (_, { feeMinor, taxMinor, untaxedMinor = 0 }) => money(feeMinor + taxMinor + untaxedMinor),
    ],
    [t('tax.refunded'), (_, { refundedMinor }) => money(refundedMinor)],
    [t('tax.original'), ({ original }) => original && original.number],
    [t('tax.originalDate'), ({ originalDay }) => originalDay && cells.day(originalDay)],
    [t('receipt.reference'), ({ subjectId }) => stayReference(subjectId)],
  ];
}

/** The documents of some sites and days, a batch of rows at a time, and then their totals. */
export async function* registerRows(
  context: Context,
  orgId: string,
  siteIds: string[],
  days: ReportFilter,
  t: Translate,
): AsyncGenerator<Cell[][]> {
  const { manager } = context.db;
  const currency = await currencyOf(context, orgId);
  const columns = columnsFor(currency, await findPartNames(manager, siteIds, days), t);
  yield [columns.map(([heading]) => cells.heading(heading))];

  const totals = registerTotals(currency, t);
  const rowsOf = (entry: RegisterEntry) =>
    amountsOf(entry).map((amounts) => columns.map(([, cell]) => cell(entry, amounts)));
  for (const site of await manager.find(SiteEntity, { where: { id: In(siteIds) }, order: { name: 'ASC' } })) {
    for await (const entries of registerBatches(manager, site, days)) {
      entries.forEach(totals.add);
      yield entries.flatMap(rowsOf);
    }
  }
  yield totals.tables();
}
