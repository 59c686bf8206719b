import { randomUUID } from 'node:crypto';
import {
  type BankNotice,
  begin,
  eventTime,
  isSameTransfer,
  receiveTransfer,
  Refusal,
  type Transfer,
  type Vehicle,
} from '@keystand/shared';
import { IsNull, Not } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { PaymentEntity, type PaymentRow } from '../../database/entities/payments.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';
import { paymentOf } from '../payments/payments.service';
import { changeVehicle } from '../vehicles/commands.service';
import type { Decision } from '../vehicles/outcomes.repository';

/** A typed reference may be misspelt, so the right amount is enough to show that it is the same money. */
const wasConfirmedByHand = (code: PaymentRow, transfer: Transfer) =>
  code.status === 'paid' &&
  !code.reportedRef &&
  (code.amountMinor === transfer.amountMinor || isSameTransfer(code, transfer));

/**
 * Notes that the bank has reported money which the desk already counted. That payment may be in a closed cash-up,
 * so a different amount goes on a flag. False if another transfer was matched to it first.
 */
function matchTransfer({ db, clock }: Context, code: PaymentRow, { providerRef, amountMinor }: Transfer) {
  const { id, siteId, vehicleId, takenBy: byUserId, amountMinor: expectedMinor } = code;
  return db.transaction(async (manager) => {
    const { affected } = await manager.update(
      PaymentEntity,
      { id, reportedRef: IsNull() },
      { reportedRef: providerRef },
    );
    if (affected && amountMinor !== expectedMinor) {
      const flag = { siteId, vehicleId, byUserId, amountMinor, expectedMinor, at: clock.now() };
      await manager.insert(FlagEntity, { ...flag, kind: 'wrong_amount' });
    }
    return Boolean(affected);
  });
}

async function decideTransfer(
  context: Context,
  vehicle: Vehicle,
  transfer: Transfer & { reference: string },
): Promise<Decision | null> {
  const { reference, providerRef } = transfer;
  const rows = await context.db.manager.findBy(PaymentEntity, { vehicleId: vehicle.id, reference });
  const code = rows.find(({ payload }) => payload !== null);
  if (!code || rows.some(({ reportedRef }) => reportedRef === providerRef)) return null;
  if (wasConfirmedByHand(code, transfer)) {
    return (await matchTransfer(context, code, transfer)) ? null : decideTransfer(context, vehicle, transfer);
  }

  const stamp = { byUserId: null, at: eventTime(vehicle, undefined, context.clock.now()) };
  const outcome = receiveTransfer(begin(vehicle, stamp), paymentOf(context, code), transfer, randomUUID());
  const payment = outcome.payment && { ...outcome.payment, reportedRef: providerRef };
  return { ...outcome, payment, paymentExists: payment?.id === code.id || undefined };
}

export async function applyNotice(context: Context, orgId: string, notice: BankNotice) {
  const { manager } = context.db;
  const code = await manager.findOneBy(PaymentEntity, {
    reference: notice.data.reference,
    payload: Not(IsNull()),
  });
  if (!code || !(await manager.existsBy(SiteEntity, { id: code.siteId, orgId })))
    throw new Refusal('not_found');

  if (notice.type === 'payment.failed') {
    await manager.update(PaymentEntity, { id: code.id, status: 'pending' }, { status: 'failed' });
  } else {
    await changeVehicle(context, { vehicleId: code.vehicleId, origin: null }, (vehicle) =>
      decideTransfer(context, vehicle, notice.data),
    );
  }
}
