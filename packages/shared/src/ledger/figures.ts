import { z } from 'zod';
import { sumCharges } from '../fees/price';
import type { PaymentMethod } from '../payments/records';
import type { BillLine, Movement } from './records';

const sum = z.int();

export const ledgerFiguresSchema = z.object({
  cashMinor: sum.describe('Cash taken, without tips and before refunds; QR and card likewise'),
  qrMinor: sum,
  cardMinor: sum,
  tipMinor: sum,
  refundedMinor: sum,
  paidOutMinor: sum.describe('Cash paid out of drawers'),
  correctedMinor: sum.describe('Entries that a manager put right'),
  feeMinor: sum.describe('Charged before tax, less all that was taken off'),
  taxMinor: sum.describe('Tax charged, less all that was taken off'),
  waivedMinor: sum,
  underchargedMinor: sum,
  goodwillMinor: sum.describe('Taken off charges by refunds'),
  roundingMinor: sum.describe('Gained, or lost if negative, by rounding cash'),
  tenantMinor: sum.describe('Charged to tenants'),
  tenantPaidMinor: sum.describe('Paid on tenants’ statements, which is no part of the takings'),
  passMinor: sum.describe('Passes, sold at the desk or charged to tenants, less those ended early'),
});
export type LedgerFigures = z.output<typeof ledgerFiguresSchema>;

/** One line, or the sum of several that are alike. */
export type LineSum = Pick<BillLine, 'kind' | 'payer' | 'feeMinor' | 'taxMinor'>;

/** One movement, or the sum of several that are alike. */
export type MovementSum = Pick<
  Movement,
  'method' | 'amountMinor' | 'tipMinor' | 'replaces' | 'approvedBy'
> & { kind: Movement['kind'] | 'remittance' };

export const sumBy = <Row>(rows: readonly Row[], amountOf: (row: Row) => number) =>
  rows.reduce((total, row) => total + amountOf(row), 0);

/** What any set of ledger rows comes to. Receipts, cash-ups, reports and exports all add up through this. */
export function ledgerFigures({
  lines,
  movements,
}: {
  lines: LineSum[];
  movements: MovementSum[];
}): LedgerFigures {
  const taken = (by: PaymentMethod) =>
    sumBy(movements, ({ kind, method, amountMinor }) =>
      kind === 'payment' && method === by ? amountMinor : 0,
    );
  const paidAway = (as: MovementSum['kind']) =>
    sumBy(movements, ({ kind, amountMinor }) => (kind === as ? -amountMinor : 0));
  const charged = (test: (line: LineSum) => boolean) => sumCharges(lines.filter(test)).totalMinor;
  const takenOff = (as: BillLine['kind']) => 0 - charged(({ kind }) => kind === as);
  const { feeMinor, taxMinor } = sumCharges(lines);
  return {
    cashMinor: taken('cash'),
    qrMinor: taken('qr'),
    cardMinor: taken('card'),
    tipMinor: sumBy(movements, ({ tipMinor }) => tipMinor),
    refundedMinor: paidAway('refund'),
    paidOutMinor: paidAway('payout'),
    correctedMinor: sumBy(movements, (row) =>
      row.replaces && row.approvedBy ? Math.abs(row.amountMinor) : 0,
    ),
    feeMinor,
    taxMinor,
    waivedMinor: takenOff('waiver'),
    underchargedMinor: takenOff('undercharge'),
    goodwillMinor: takenOff('goodwill'),
    roundingMinor: charged(({ kind }) => kind === 'rounding'),
    tenantMinor: charged(({ payer }) => payer === 'tenant'),
    tenantPaidMinor: 0 - paidAway('remittance'),
    passMinor: charged(({ kind }) => kind === 'pass'),
  };
}
