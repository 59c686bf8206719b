import {
  type BankNotice,
  isForAmount,
  matchTransfer,
  type Movement,
  overruleAmount,
  type PaymentCode,
  receiveTransfer,
  Refusal,
  type Transfer,
  transferKey,
  unreportedTransfers,
  withdrawTransfer,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import type { Context } from '../../shared/context';
import { findTransferRows, withTransfersLocked } from '../ledger/transfers.repository';
import { changeLedger } from '../payments/payments.service';
import { announceCode } from '../payments/qr.service';

/** Takes a hand-confirmed payment back off its stay, where the bank has shown that it was not made. */
const withdraw = (
  context: Context,
  manager: EntityManager,
  vehicleId: string,
  isWrong: (typed: Movement) => boolean,
) =>
  changeLedger(context, { vehicleId, origin: null, manager }, (outcome, ledger) => {
    const wrong = unreportedTransfers(ledger).filter(isWrong);
    return wrong.length > 0 ? wrong.reduce(withdrawTransfer, outcome) : null;
  });

async function applyTransfer(
  context: Context,
  manager: EntityManager,
  orgId: string,
  code: PaymentCode,
  transfer: Transfer,
) {
  const { providerRef } = transfer;
  const recorded = await findTransferRows(manager, orgId, providerRef);
  if (recorded.some(({ reportedRef }) => reportedRef)) return;
  for (const { id, vehicleId } of recorded) {
    if (vehicleId && vehicleId !== code.vehicleId)
      await withdraw(context, manager, vehicleId, (typed) => typed.id === id);
  }

  await changeLedger(
    context,
    { vehicleId: code.vehicleId, origin: null, manager },
    async (outcome, ledger) => {
      const typed = matchTransfer(outcome.vehicle, code, ledger, transfer);
      if (!typed) return receiveTransfer(outcome, code, ledger, transfer);
      if (!isForAmount(typed, transfer)) return overruleAmount(outcome, typed, transfer);
      await manager.update(PaymentEntity, typed.id, {
        reportedRef: providerRef,
        transferKey: transferKey(providerRef),
      });
      return null;
    },
  );
}

/** A failure names no transfer. Should a repeated one take a good transfer off, that transfer's own notice puts it back. */
async function applyFailure(context: Context, manager: EntityManager, code: PaymentCode) {
  await manager.update(PaymentCodeEntity, code.id, { status: 'failed' });
  await withdraw(context, manager, code.vehicleId, ({ reference }) => reference === code.reference);
  await announceCode(manager, code);
}

export const applyNotice = (context: Context, orgId: string, notice: BankNotice) =>
  withTransfersLocked(context.db, orgId, async (manager) => {
    const [code] = await manager.findBy(PaymentCodeEntity, {
      reference: notice.data.reference,
      site: { orgId },
    });
    if (!code) throw new Refusal('not_found');
    if (notice.type === 'payment.failed') await applyFailure(context, manager, code);
    else await applyTransfer(context, manager, orgId, code, notice.data);
  });
