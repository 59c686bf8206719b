import { shareHalfUp, sumCharges } from '../fees/price';
import { sumBy } from '../ledger/figures';
import type { TaxPart } from '../sites/tax-details';
import type { DocumentLine, TaxAtRate } from './records';

const thousandths = ({ ratePct }: { ratePct: number }) => Math.round(ratePct * 1000);

/** A site's parts name a rate that they add up to. Equal parts, as CGST and SGST are, share any other rate too. */
export function partsOfRate(ratePct: number, parts: TaxPart[]): TaxPart[] {
  const rate = thousandths({ ratePct });
  if (sumBy(parts, thousandths) === rate) return parts;
  if (rate === 0 || new Set(parts.map(thousandths)).size > 1) return [];
  return parts.map(({ name }) => ({ name, ratePct: Math.round((10 * rate) / parts.length) / 10_000 }));
}

/** Each part takes the running share, rounded half up, less what those before it took. So they add up. */
function shareOf(taxMinor: number, parts: TaxPart[], index: number) {
  const rateUpTo = (count: number) => BigInt(sumBy(parts.slice(0, count), (part) => thousandths(part) || 1));
  const upTo = (count: number) => shareHalfUp(Math.abs(taxMinor), rateUpTo(count), rateUpTo(parts.length));
  return taxMinor < 0 ? upTo(index) - upTo(index + 1) : upTo(index + 1) - upTo(index);
}

/**
 * What lines come to at each rate. Where they change `earlier` lines, each part moves to its share of what is left,
 * so that a sale which is credited bit by bit leaves nothing of any part.
 */
export function taxesOf(
  lines: DocumentLine[],
  partsAt: (ratePct: number) => TaxPart[],
  earlier: DocumentLine[] = [],
): TaxAtRate[] {
  return [...new Set(lines.flatMap(({ ratePct }) => ratePct ?? []))].map((ratePct) => {
    const sumOf = (some: DocumentLine[]) => sumCharges(some.filter((line) => line.ratePct === ratePct));
    const { feeMinor, taxMinor } = sumOf(lines);
    const beforeMinor = sumOf(earlier).taxMinor;
    const parts = partsAt(ratePct).map((part, index, all) => ({
      ...part,
      taxMinor: shareOf(beforeMinor + taxMinor, all, index) - shareOf(beforeMinor, all, index),
    }));
    return { ratePct, feeMinor, taxMinor, parts };
  });
}
