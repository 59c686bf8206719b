import { randomUUID } from 'node:crypto';
import { type CashInput, type Payment, type PaymentReply, paymentStatusAt, Refusal } from '@keystand/shared';
import { PaymentEntity, type PaymentRow } from '../../database/entities/payments.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { runCommand } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';

/** Every payment that is read passes through here, so none shows as pending past its time. */
export const paymentOf = (
  { clock }: Context,
  { recordedAt, reportedRef, ...payment }: PaymentRow,
): Payment => ({
  ...payment,
  status: paymentStatusAt(payment, clock.now()),
});

export async function listPayments(context: Context, vehicleId: string) {
  const rows = await context.db.manager.find(PaymentEntity, {
    where: { vehicleId },
    order: { createdAt: 'ASC' },
  });
  return rows.map((row) => paymentOf(context, row));
}

export async function findPayment(context: Context, user: Requester, id: string) {
  const row = await context.db.manager.findOneBy(PaymentEntity, { id });
  if (!row) throw new Refusal('not_found');
  requireSite(user, row.siteId);
  return paymentOf(context, row);
}

/** The vehicle is read second, so a paid payment never comes with a vehicle that has not heard of it. */
export async function readPayment(context: Context, user: Requester, id: string): Promise<PaymentReply> {
  const payment = await findPayment(context, user, id);
  return {
    ...payment,
    vehicle: await context.db.manager.findOneByOrFail(VehicleEntity, { id: payment.vehicleId }),
  };
}

export async function recordCash(context: Context, origin: Origin, input: CashInput): Promise<PaymentReply> {
  const { vehicle, paymentId } = await runCommand(context, origin, input.vehicleId, {
    command: { ...input, action: 'take_cash', id: input.id ?? randomUUID() },
    occurredAt: input.occurredAt,
  });
  if (!paymentId) throw new Refusal('key_reused');
  return { ...(await findPayment(context, origin.sender, paymentId)), vehicle };
}
