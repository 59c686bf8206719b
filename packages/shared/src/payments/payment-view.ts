import type { Translate } from '../i18n';
import { sumBy } from '../ledger/figures';
import { isReversed, type Ledger, type Movement, standingMovements } from '../ledger/records';
import type { Vehicle } from '../vehicles/records';
import { type Payment, type PaymentCode, paymentMethods, paymentStatusAt } from './records';

export const unpaidCode = (code: PaymentCode, now: string): Payment => ({
  ...code,
  method: 'qr',
  status: paymentStatusAt(code, now),
  receivedMinor: null,
  offline: false,
  paidAt: null,
});

/** A code that was overpaid, or paid in parts, has rows with ids of their own. Read by its id, it is paid with their sum. */
export function withMoneyOnCode(code: Payment, { movements }: Pick<Ledger, 'movements'>): Payment {
  const rows = standingMovements(movements)
    .filter(({ reference }) => reference === code.reference)
    .sort((a, b) => a.paidAt.localeCompare(b.paidAt));
  const amountMinor = sumBy(rows, (row) => row.amountMinor);
  const last = rows.at(-1);
  if (code.status === 'paid' || !last || amountMinor < code.amountMinor) return code;
  const tipMinor = sumBy(rows, (row) => row.tipMinor);
  return {
    ...code,
    status: 'paid',
    amountMinor,
    tipMinor,
    providerRef: last.providerRef,
    paidAt: last.paidAt,
  };
}

/** A row of a stay's ledger as the API gives it, with a refund's amount as a positive one. */
export function paymentOf(
  vehicleId: string,
  row: Movement,
  { movements }: Pick<Ledger, 'movements'>,
  code?: PaymentCode,
): Payment {
  const { kind, approvedBy, note, reverses, replaces, reportedRef, paidAt, ...shared } = row;
  return {
    ...shared,
    vehicleId,
    ...(isReversed(row, movements) ? { status: 'failed', paidAt: null } : { status: 'paid', paidAt }),
    amountMinor: Math.abs(row.amountMinor),
    payload: code?.payload ?? null,
    createdAt: code?.createdAt ?? paidAt,
    expiresAt: code?.expiresAt ?? null,
  };
}

/** A stay's payments and its unpaid codes, oldest first. */
export function paymentsOf(vehicleId: string, ledger: Ledger, codes: PaymentCode[], now: string): Payment[] {
  const made = ledger.movements
    .filter(({ kind, reverses }) => kind === 'payment' && !reverses)
    .map((row) =>
      paymentOf(
        vehicleId,
        row,
        ledger,
        codes.find(({ id }) => id === row.id),
      ),
    );
  const unpaid = codes
    .filter((code) => !made.some(({ id }) => id === code.id))
    .map((code) => unpaidCode(code, now));
  return [...unpaid, ...made].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

type Settled = Pick<Vehicle, 'paidBy' | 'settlement' | 'validation' | 'pass'>;

/** Every way in which a stay was paid for, with the one that ended it last of the guest's. */
export function settlementsOf({ paidBy, settlement, validation, pass }: Settled) {
  const others = paymentMethods.filter((method) => paidBy[method] && method !== settlement);
  const wasReversed = paymentMethods.some((method) => method === settlement && !paidBy[method]);
  const ways = new Set(settlement && !wasReversed ? [...others, settlement] : others);
  if (validation?.billedMinor) ways.add('tenant');
  if (settlement && pass?.until) ways.add('pass');
  return [...ways];
}

/** Such as `QR + Cash`. */
export const settlementText = (vehicle: Settled, t: Translate) =>
  settlementsOf(vehicle)
    .map((way) => t(`terms.settlement.${way}`))
    .join(' + ');
