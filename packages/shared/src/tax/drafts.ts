import { Refusal } from '../errors';
import { sumCharges } from '../fees/price';
import { sumBy } from '../ledger/figures';
import type { Ledger } from '../ledger/records';
import type { Outcome } from '../vehicles/outcome';
import { financialYearAt } from './numbers';
import {
  type Buyer,
  type DocumentKind,
  type DocumentLine,
  standingNotes,
  standingSale,
  type TaxDocument,
} from './records';
import { type Issuer, sellerOf } from './seller';
import { partsOfRate, taxesOf } from './taxes';

/** The database adds the count to the series. */
export type DocumentDraft = Omit<TaxDocument, 'number'>;

/** Something sold, or a later change to its charge, or money paid back on it. */
export interface Supply {
  subjectId: string;
  at: string;
  lines: DocumentLine[];
  refundedMinor?: number;
  buyer?: Buyer;
  /** It is to be paid later, and so gets an invoice in place of a receipt. */
  onAccount?: boolean;
}

export interface IssueFacts extends Issuer {
  /** The site's place among its organisation's, from 1. */
  siteOrdinal: number;
  /** The subject's documents so far, in order. */
  earlier: TaxDocument[];
  now: string;
}

const seriesLetters: Record<DocumentKind, string> = {
  receipt: 'R',
  invoice: 'S',
  credit_note: 'C',
  debit_note: 'D',
  refund_voucher: 'V',
};

function changesCharge(lines: DocumentLine[]) {
  const { feeMinor, taxMinor } = sumCharges(lines);
  return feeMinor !== 0 || taxMinor !== 0;
}

export const needsDocument = ({ lines, refundedMinor = 0 }: Supply) =>
  changesCharge(lines) || refundedMinor > 0;

/** What new rows of the ledger did to the guest's charge, and what they paid back. */
export const supplyFrom = (
  { lines, movements }: Ledger,
  { subjectId, at, taxRatePct }: Pick<Supply, 'subjectId' | 'at'> & { taxRatePct: number },
): Supply => ({
  subjectId,
  at,
  lines: lines
    .filter(({ payer }) => payer === 'guest')
    .map(({ kind, feeMinor, taxMinor }) => ({
      kind,
      feeMinor,
      taxMinor,
      ratePct: kind === 'rounding' ? null : taxRatePct,
    })),
  refundedMinor: sumBy(movements, ({ kind, amountMinor }) => (kind === 'refund' ? -amountMinor : 0)),
});

export const supplyOf = ({ vehicle, stamp, ...ledger }: Outcome) =>
  supplyFrom(ledger, { subjectId: vehicle.id, at: stamp.at, taxRatePct: vehicle.tariff.taxRatePct });

const standingLines = (documents: TaxDocument[]) =>
  [standingSale(documents), ...standingNotes(documents)].flatMap((document) => document?.lines ?? []);

function commonFields(kind: DocumentKind, supply: Supply, { site, siteOrdinal, earlier, now }: IssueFacts) {
  const { subjectId, at, lines, refundedMinor = 0 } = supply;
  const sale = standingSale(earlier);
  return {
    subjectId,
    position: earlier.length,
    siteId: site.id,
    kind,
    series: `${seriesLetters[kind]}${siteOrdinal}/${financialYearAt(site, at)}`,
    at,
    issuedAt: now,
    original: sale ? { number: sale.number, at: sale.at } : null,
    lines,
    refundedMinor,
  };
}

const underPresentDetails = ({ lines, buyer }: Supply, facts: IssueFacts) => ({
  seller: sellerOf(facts),
  buyer: buyer ?? null,
  taxes: taxesOf(lines, (ratePct) => partsOfRate(ratePct, facts.site.taxParts)),
});

/** A note is between the parties to the sale, and in its parts, whatever the site's details are by now. */
const underDetailsOf = (
  { seller, buyer, taxes }: TaxDocument,
  { lines }: Supply,
  earlier: TaxDocument[],
) => ({
  seller,
  buyer,
  taxes: taxesOf(
    lines,
    (ratePct) => taxes.find((tax) => tax.ratePct === ratePct)?.parts ?? [],
    standingLines(earlier),
  ),
});

function kindFor({ lines, onAccount }: Supply, sale: TaxDocument | undefined): DocumentKind {
  if (!changesCharge(lines)) return 'refund_voucher';
  if (sumCharges(lines).totalMinor < 0) return 'credit_note';
  if (sale) return 'debit_note';
  return onAccount ? 'invoice' : 'receipt';
}

/** The document for a supply that needs one. */
export function draftDocument(supply: Supply, facts: IssueFacts): DocumentDraft {
  const sale = standingSale(facts.earlier);
  return {
    ...commonFields(kindFor(supply, sale), supply, facts),
    ...(sale ? underDetailsOf(sale, supply, facts.earlier) : underPresentDetails(supply, facts)),
  };
}

/** A receipt never changes, so a credit note cancels what is left of it, and a new one names the buyer. */
export function draftReissue(buyer: Buyer, at: string, facts: IssueFacts): DocumentDraft[] {
  const sale = standingSale(facts.earlier);
  const lines = standingLines(facts.earlier);
  if (!sale || !changesCharge(lines)) throw new Refusal('illegal_move');

  const supply = { subjectId: sale.subjectId, at, lines, buyer };
  const undone = lines.map((line) => ({ ...line, feeMinor: 0 - line.feeMinor, taxMinor: 0 - line.taxMinor }));
  const cancellation = { ...supply, lines: undone };
  return [
    {
      ...commonFields('credit_note', cancellation, facts),
      ...underDetailsOf(sale, cancellation, facts.earlier),
    },
    {
      ...commonFields(sale.kind, supply, facts),
      ...underPresentDetails(supply, facts),
      position: facts.earlier.length + 1,
    },
  ];
}
