import { Refusal } from '../errors';
import { type LineDraft, type MovementDraft, newLine, newMovement } from '../ledger/entries';
import { sumBy } from '../ledger/figures';
import type { Ledger } from '../ledger/records';
import { roundCash } from '../payments/bill';
import { linesTakingOff } from '../payments/refunds';
import type { PaymentOptions, SiteWithServices } from '../sites/records';
import { idFrom } from '../text';
import { shiftDay } from '../time';
import type { Stamp } from '../vehicles/outcome';
import type { PassEndingInput, PassInput, PassPayment } from './inputs';
import { lastOfMonth, passLength, pricePass } from './price';
import type { PassDays, PassPrice, PassTerms } from './records';

export const usesPasses = ({ passPrice, hasPasses }: SiteWithServices) => Boolean(passPrice ?? hasPasses);

/** A few days of a pass cost less than one stay, so a supervisor sells the shortest month or more. */
const FEWEST_DESK_DAYS = 28;

export const passNeedsManager = (
  pass: PassDays & Pick<PassInput, 'tenantId' | 'monthlyMinor'>,
  today: string,
) =>
  Boolean(pass.tenantId ?? pass.monthlyMinor) || pass.firstDay < today || passLength(pass) < FEWEST_DESK_DAYS;

/** The first month's end that a supervisor may sell up to. */
export const usualLastDay = (firstDay: string) => lastOfMonth(shiftDay(firstDay, FEWEST_DESK_DAYS - 1));

/** What the desk asks for a pass. */
export function quotePass(pass: PassPrice & PassDays, inCash: boolean, site: PaymentOptions) {
  const charge = pricePass(pass, pass);
  return { ...charge, dueMinor: roundCash(charge.totalMinor, inCash ? site.cashRoundingMinor : 0) };
}

/** A sale or a refund. Its movement takes the id, and its lines' ids follow from that. */
type Dealing = Stamp & { id: string };

const rowsOf = (
  { siteId }: PassTerms,
  dealing: Dealing,
  lines: LineDraft[],
  money: MovementDraft,
): Ledger => ({
  lines: lines
    .filter(({ feeMinor, taxMinor }) => feeMinor + taxMinor !== 0)
    .map((line) => newLine(dealing, { ...line, id: idFrom(`${dealing.id} ${line.kind}`), siteId })),
  movements: [newMovement(dealing, { ...money, id: dealing.id, siteId })],
});

export function sellPass(pass: PassTerms, payment: PassPayment, site: PaymentOptions, sale: Dealing): Ledger {
  const { method, quotedMinor, providerRef } = payment;
  if (method === 'card' && !site.cardsEnabled) throw new Refusal('cards_off');
  const { feeMinor, taxMinor, totalMinor, dueMinor } = quotePass(pass, method === 'cash', site);
  if (quotedMinor !== dueMinor) throw new Refusal('quote_changed', { totalMinor, owedMinor: dueMinor });
  return rowsOf(
    pass,
    sale,
    [
      { kind: 'pass', feeMinor, taxMinor },
      { kind: 'rounding', feeMinor: dueMinor - totalMinor, taxMinor: 0 },
    ],
    { method, amountMinor: dueMinor, providerRef: (method === 'card' && providerRef) || null },
  );
}

export const paidForPass = ({ movements }: Ledger) => sumBy(movements, ({ amountMinor }) => amountMinor);

/** What was paid beyond the price of the days that a pass keeps. */
export const unusedPassMinor = (pass: PassTerms, ledger: Ledger, lastDay: string) =>
  Math.max(0, paidForPass(ledger) - pricePass(pass, { ...pass, lastDay }).totalMinor);

export function refundPass(
  pass: PassTerms,
  ledger: Ledger,
  { refundMinor, method, note }: PassEndingInput,
  { approvedBy, ...refund }: Dealing & { approvedBy: string },
): Ledger {
  const paidMinor = paidForPass(ledger);
  if (refundMinor > paidMinor) throw new Refusal('refund_too_high', { paidMinor });
  return rowsOf(pass, refund, linesTakingOff('pass', ledger, refundMinor, approvedBy), {
    kind: 'refund',
    method,
    amountMinor: -refundMinor,
    note,
    approvedBy,
  });
}
