import { sumBy, type TaxDocument, type Translate } from '@keystand/shared';
import { type Cell, cells } from '../../shared/exports';

interface Total {
  labels: (string | number)[];
  amounts: number[];
}

export const untaxedMinor = ({ lines }: TaxDocument) =>
  sumBy(lines, ({ ratePct, feeMinor }) => (ratePct === null ? feeMinor : 0));

function addTo(totals: Map<string, Total>, labels: Total['labels'], amounts: number[]) {
  const key = labels.join();
  const before = totals.get(key)?.amounts ?? [];
  totals.set(key, { labels, amounts: amounts.map((amount, index) => amount + (before[index] ?? 0)) });
}

const countOf = (number: string) => Number(number.slice(number.lastIndexOf('/') + 1));

/** Adds documents up as they pass, and then gives the tables that end the register. */
export function registerTotals(currency: string, t: Translate) {
  const [byRate, byPart, overall] = [
    new Map<string, Total>(),
    new Map<string, Total>(),
    new Map<string, Total>(),
  ];
  const spans = new Map<string, { first: string; last: string; count: number }>();

  function add(document: TaxDocument) {
    const { taxes, series, number, refundedMinor } = document;
    for (const { ratePct, feeMinor, taxMinor, parts } of taxes) {
      addTo(byRate, [ratePct], [feeMinor, taxMinor]);
      addTo(overall, [], [feeMinor, taxMinor, 0, feeMinor + taxMinor, 0]);
      for (const part of parts) addTo(byPart, [part.name, part.ratePct], [feeMinor, part.taxMinor]);
    }
    const untaxed = untaxedMinor(document);
    addTo(overall, [], [0, 0, untaxed, untaxed, refundedMinor]);
    if (!series) return;
    const { first = number, last = number, count = 0 } = spans.get(series) ?? {};
    spans.set(series, {
      first: countOf(number) < countOf(first) ? number : first,
      last: countOf(number) > countOf(last) ? number : last,
      count: count + 1,
    });
  }

  const table = (title: string, headings: string[], rows: Cell[][]): Cell[][] =>
    rows.length > 0 ? [[], [cells.heading(title)], headings.map(cells.heading), ...rows] : [];
  const rowsOf = (totals: Map<string, Total>) =>
    [...totals]
      .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }))
      .map(([, { labels, amounts }]) => [
        ...labels,
        ...amounts.map((amount) => cells.money(amount, currency)),
      ]);

  const [rate, taxable, tax] = [t('tax.register.rate'), t('tax.taxable'), t('terms.charge.tax')];
  const tables = () => [
    ...table(t('tax.register.byRate'), [rate, taxable, tax], rowsOf(byRate)),
    ...table(t('tax.register.byPart'), [t('tax.register.part'), rate, taxable, tax], rowsOf(byPart)),
    ...table(
      t('tax.register.totals'),
      [taxable, tax, t('receipt.rounding'), t('terms.charge.total'), t('tax.refunded')],
      rowsOf(overall),
    ),
    ...table(
      t('tax.register.series'),
      [t('tax.register.first'), t('tax.register.last'), t('tax.register.count')],
      [...spans.values()].map(({ first, last, count }) => [first, last, count]),
    ),
  ];
  return { add, tables };
}
