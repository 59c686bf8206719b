import { randomUUID } from 'node:crypto';
import { type CashInput, type Payment, Refusal } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { runCommand } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { PaymentEntity } from './payments.entity';

export async function listPayments({ db }: Context, vehicleId: string): Promise<Payment[]> {
  const rows = await db.manager.find(PaymentEntity, { where: { vehicleId }, order: { createdAt: 'ASC' } });
  return rows.map(({ recordedAt, ...payment }) => payment);
}

export async function recordCash(context: Context, origin: Origin, input: CashInput) {
  const { vehicle, payment } = await runCommand(context, origin, input.vehicleId, {
    command: { ...input, action: 'take_cash', id: input.id ?? randomUUID() },
    occurredAt: input.occurredAt,
  });
  if (!payment) throw new Refusal('key_reused');
  return { ...payment, vehicle };
}
