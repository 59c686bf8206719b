import { ledgerFigures, sumBy } from '../ledger/figures';
import { type BillLine, type Ledger, type Movement, standingMovements } from '../ledger/records';
import type { PaymentMethod } from '../payments/records';
import type { CashUp, CashUpEntry } from './cash-ups';

const isCorrection = ({ reverses, replaces }: Pick<Movement, 'reverses' | 'replaces'>) =>
  Boolean(reverses ?? replaces);

/** Whether a row corrects, perhaps through other corrections, one that an earlier cash-up counted. */
function correctsEarlier(row: Movement, drawer: Movement[]): boolean {
  if (!isCorrection(row)) return false;
  const wrong = drawer.find(({ id }) => id === (row.reverses ?? row.replaces));
  return !wrong || correctsEarlier(wrong, drawer);
}

const isLate = ({ kind, method, amountMinor, paidAt }: Movement, previousClosedAt: string | null) =>
  kind === 'payment' && method === 'cash' && amountMinor > 0 && paidAt < (previousClosedAt ?? '');

const netOf = (rows: Movement[]) => sumBy(rows, ({ amountMinor, tipMinor }) => amountMinor + tipMinor);

/** What a cash-up records of the rows that it counts. */
export function drawerTotals(drawer: Ledger, previousClosedAt: string | null) {
  const { movements } = drawer;
  const by = (wanted: PaymentMethod) => movements.filter(({ method }) => method === wanted);
  const count = (method: PaymentMethod) =>
    standingMovements(by(method)).filter(({ kind, amountMinor }) => kind === 'payment' && amountMinor > 0)
      .length;
  const earlier = (method: PaymentMethod) =>
    netOf(by(method).filter((row) => correctsEarlier(row, movements)));
  const late = standingMovements(movements).filter((row) => isLate(row, previousClosedAt));
  const all = ledgerFigures(drawer);
  const cash = ledgerFigures({ lines: [], movements: by('cash') });
  return {
    cashMinor: all.cashMinor,
    cashCount: count('cash'),
    lateMinor: sumBy(late, ({ amountMinor }) => amountMinor),
    lateCount: late.length,
    cashTipMinor: cash.tipMinor,
    cashRefundMinor: cash.refundedMinor,
    paidOutMinor: all.paidOutMinor,
    earlierCashMinor: earlier('cash'),
    qrMinor: all.qrMinor,
    qrCount: count('qr'),
    cardMinor: all.cardMinor,
    cardCount: count('card'),
    expectedCardMinor: netOf(by('card')) - earlier('card'),
    tipMinor: all.tipMinor,
    refundedMinor: all.refundedMinor,
    correctedMinor: all.correctedMinor,
    waivedMinor: all.waivedMinor,
    skipCount: drawer.lines.length,
  };
}
type DrawerTotals = ReturnType<typeof drawerTotals>;

/** The cash that a drawer should hold on top of its float. */
export const cashInDrawer = (totals: DrawerTotals) =>
  totals.cashMinor +
  totals.cashTipMinor -
  totals.cashRefundMinor -
  totals.paidOutMinor -
  totals.earlierCashMinor;

export function judgeCount(count: DrawerTotals & Pick<CashUp, 'floatMinor' | 'countedMinor'>) {
  const expectedMinor = count.floatMinor + cashInDrawer(count);
  return { expectedMinor, differenceMinor: count.countedMinor - expectedMinor };
}

export const floatChange = ({
  floatMinor,
  carriedFloatMinor,
}: Pick<CashUp, 'floatMinor' | 'carriedFloatMinor'>) => floatMinor - (carriedFloatMinor ?? floatMinor);

/** A counted row as its cash-up lists it. */
export function cashUpEntry(
  row: Movement | BillLine,
  previousClosedAt: string | null,
): Omit<CashUpEntry, 'token' | 'plate' | 'passId'> {
  const { id, vehicleId } = row;
  if (!('method' in row)) {
    const amountMinor = 0 - row.feeMinor - row.taxMinor;
    return {
      id,
      vehicleId,
      kind: 'skipped',
      method: null,
      amountMinor,
      tipMinor: 0,
      correction: false,
      note: null,
      at: row.at,
      late: false,
    };
  }
  const { method, amountMinor, tipMinor, note } = row;
  const paidBy = amountMinor === 0 && tipMinor === 0 ? 'free' : method;
  return {
    id,
    vehicleId,
    kind: row.kind === 'payment' ? paidBy : row.kind,
    method,
    amountMinor,
    tipMinor,
    correction: isCorrection(row),
    note,
    at: row.paidAt,
    late: isLate(row, previousClosedAt),
  };
}
