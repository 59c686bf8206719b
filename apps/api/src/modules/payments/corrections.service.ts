import {
  correctMovement,
  findStanding,
  keepExcessAsTip,
  type Ledger,
  type Movement,
  type Outcome,
  type PaymentCorrectionInput,
  refund,
  type RefundInput,
  Refusal,
  transferKey,
  transferKeyOf,
} from '@keystand/shared';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';
import { withApproval } from '../approvals/approvals.service';
import { readMoney } from '../ledger/ledger.repository';
import { withTransfersLocked } from '../ledger/transfers.repository';
import { backdateNextStay } from '../vehicles/linked-stays.service';
import type { Origin } from '../vehicles/origin';
import { changeLedger, paymentReply, refuseCodeId, vehicleIdOf } from './payments.service';
import { hasTransfer } from './qr.service';

export async function refundPayment(context: Context, origin: Origin, id: string, input: RefundInput) {
  const vehicleId = await vehicleIdOf(context, origin.sender, id);
  await refuseCodeId(context, input.id);
  const subject = { vehicleId, origin, expectedVersion: input.expectedVersion };
  // A code that was paid in parts, or with another amount, is known to its rows by its reference alone.
  const code = await context.db.manager.findOneBy(PaymentCodeEntity, { id });
  const isNamed = (row: Movement) => row.id === id || row.reference === code?.reference;
  let approvedBy = '';
  function decide(outcome: Outcome, ledger: Ledger) {
    if (!ledger.movements.some((row) => row.kind === 'payment' && isNamed(row)))
      throw new Refusal('illegal_move');
    return refund(outcome, ledger, input, approvedBy);
  }
  // The PIN is checked on a trial run: counting its tries takes a connection, which a transaction must not wait for.
  await changeLedger(context, subject, (outcome, ledger) =>
    withApproval(context, origin.sender, input, (approver) => {
      approvedBy = approver;
      decide(outcome, ledger);
      return null;
    }),
  );
  const result = await context.db.transaction(async (manager) => {
    const refunded = await changeLedger(context, { ...subject, manager }, decide);
    await backdateNextStay(context, manager, refunded.vehicle);
    return refunded;
  });
  return paymentReply(context, result);
}

export async function correctMethod(
  context: Context,
  origin: Origin,
  id: string,
  input: PaymentCorrectionInput,
) {
  const { sender } = origin;
  const vehicleId = await vehicleIdOf(context, sender, id);
  await refuseCodeId(context, input.id);
  const approvedBy = await withApproval(context, sender, input, (approver) => approver);
  const result = await withTransfersLocked(context.db, sender.orgId, (manager) =>
    changeLedger(context, { vehicleId, origin, manager }, async (outcome, ledger) => {
      const wrong = findStanding(ledger, id);
      const { cashRoundingMinor } = await manager.findOneOrFail(SiteEntity, {
        where: { id: wrong.siteId },
        withDeleted: true,
      });
      const changed = correctMovement(outcome, ledger, wrong, { ...input, approvedBy, cashRoundingMinor });
      const reference = input.method === 'qr' && input.providerRef;
      const isNew = reference && transferKey(reference) !== transferKeyOf(wrong);
      if (isNew && (await hasTransfer(manager, sender.orgId, vehicleId, reference)))
        throw new Refusal('already_exists');
      return changed;
    }),
  );
  return paymentReply(context, result);
}

export async function keepExcess(context: Context, origin: Origin, id: string) {
  const vehicleId = await vehicleIdOf(context, origin.sender, id);
  const { payments } = await readMoney(context.db.manager, vehicleId, context.clock.now());
  const result = await changeLedger(context, { vehicleId, origin }, (outcome, ledger) =>
    keepExcessAsTip(outcome, findStanding(ledger, id), payments),
  );
  return paymentReply(context, result);
}
