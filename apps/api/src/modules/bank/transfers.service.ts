import {
  type BankStatementTransfer,
  isForAmount,
  isSettled,
  matchTransfer,
  type Movement,
  overruleAmount,
  type PaymentCode,
  receiveTransfer,
  Refusal,
  type ReversalInput,
  type Sanction,
  standingMovements,
  type Transfer,
  transferKey,
  transferKeyOf,
  unreportedTransfers,
  withdrawTransfer,
} from '@keystand/shared';
import { type EntityManager, IsNull, Not } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import type { Context } from '../../shared/context';
import { withApproval } from '../approvals/approvals.service';
import { findTransferRows, withTransfersLocked } from '../ledger/transfers.repository';
import { changeLedger, vehicleIdOf } from '../payments/payments.service';
import type { Subject } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { closeAnsweredFlags } from './transfer-flags.repository';

/** Takes hand-confirmed payments back off their stay, where the bank has shown that they were not made. */
export async function withdraw(
  context: Context,
  subject: Subject & { manager: EntityManager },
  isWrong: (typed: Movement) => boolean,
  sanction?: Sanction,
) {
  await changeLedger(context, subject, (outcome, ledger) => {
    const wrong = unreportedTransfers(ledger).filter(isWrong);
    if (wrong.length === 0) return null;
    return wrong.reduce((changed, typed) => withdrawTransfer(changed, typed, sanction), outcome);
  });
  await closeAnsweredFlags(subject.manager, 'vehicleId', [subject.vehicleId], context.clock.now());
}

/** A manager says that a hand-confirmed payment never reached the bank. */
export async function withdrawPayment(context: Context, origin: Origin, id: string, input: ReversalInput) {
  const { sender } = origin;
  const { note } = input;
  const vehicleId = await vehicleIdOf(context, sender, id);
  const sanction = await withApproval(context, sender, input, (approvedBy) => ({ approvedBy, note }));
  await withTransfersLocked(context.db, sender.orgId, async (manager) => {
    const payment = await manager.findOneBy(PaymentEntity, { id });
    if (payment?.reportedRef) throw new Refusal('bank_confirmed');
    if (payment && !transferKeyOf(payment)) throw new Refusal('illegal_move');
    if (await manager.existsBy(PaymentEntity, { vehicleId, replaces: id }))
      throw new Refusal('already_corrected');
    await manager.update(
      FlagEntity,
      { vehicleId, paymentId: id, closedAt: IsNull() },
      { closedAt: context.clock.now(), closedBy: sender.id, closingNote: note },
    );
    await withdraw(context, { vehicleId, origin, manager }, (typed) => typed.id === id, sanction);
  });
  return null;
}

/** A transfer to a stay, from the webhook or, with its day, from a statement. */
type Reported = Transfer & Partial<BankStatementTransfer> & { vehicleId: string; code: PaymentCode | null };

/** Counts what the bank reports, once, and gives whether it was news. The organisation's transfers must be locked. */
export async function applyTransfer(
  context: Context,
  manager: EntityManager,
  orgId: string,
  transfer: Reported,
) {
  const { providerRef, vehicleId, code, day: statementDay = null, reportedAtMost } = transfer;
  const byStatement = { vehicleId, statementDay: Not(IsNull()) };
  async function markReported({ id }: Movement) {
    const marks = { reportedRef: providerRef, transferKey: transferKey(providerRef), statementDay };
    await manager.update(PaymentEntity, id, marks);
    return null;
  }

  const recorded = await findTransferRows(manager, orgId, providerRef);
  const counted = recorded.find(({ reportedRef }) => reportedRef);
  if (counted) {
    if (!statementDay)
      await manager.update(PaymentEntity, { ...byStatement, id: counted.id }, { statementDay });
    return false;
  }
  if (reportedAtMost) {
    const standing = standingMovements(await manager.findBy(PaymentEntity, { vehicleId }));
    if (standing.filter(({ reportedRef }) => reportedRef).length >= reportedAtMost) return false;
  }
  for (const { id, vehicleId: other } of recorded) {
    if (other && other !== vehicleId)
      await withdraw(context, { vehicleId: other, origin: null, manager }, (typed) => typed.id === id);
  }

  // A statement may have come first, and have named this transfer otherwise than its notice does.
  const isTypedHere = recorded.some((row) => row.vehicleId === vehicleId);
  const shown = statementDay || isTypedHere ? [] : await manager.findBy(PaymentEntity, byStatement);

  const { paymentId } = await changeLedger(
    context,
    { vehicleId, origin: null, manager },
    (outcome, ledger) => {
      const { vehicle } = outcome;
      const entered =
        shown.find(
          (row) => isForAmount(row, transfer) && (row.reference === code?.reference || isSettled(vehicle)),
        ) ??
        unreportedTransfers(ledger).find(({ id }) => id === transfer.paymentId) ??
        (code && matchTransfer(vehicle, code, ledger, transfer));
      if (!entered) return code && receiveTransfer(outcome, code, ledger, transfer);
      return isForAmount(entered, transfer)
        ? markReported(entered)
        : overruleAmount(outcome, entered, transfer);
    },
  );
  if (paymentId && statementDay) await manager.update(PaymentEntity, paymentId, { statementDay });
  await closeAnsweredFlags(manager, 'vehicleId', [vehicleId], context.clock.now());
  return true;
}
