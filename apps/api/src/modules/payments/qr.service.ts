import { randomBytes, randomUUID } from 'node:crypto';
import {
  begin,
  type ConfirmationInput,
  confirmQrByHand,
  eventTime,
  isSameTransfer,
  issueQr,
  type PaymentReply,
  type QrInput,
  Refusal,
  sha256Hex,
} from '@keystand/shared';
import { PaymentEntity } from '../../database/entities/payments.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { currencyOf } from '../organisations/organisations.service';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { findVisibleVehicle } from '../vehicles/vehicles.service';
import { payeeOf } from './payees.service';
import { findPayment, listPayments, readPayment } from './payments.service';

/** Thirty-two characters, so each is equally likely, and none that is misread as another. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newReference = () =>
  `KS${Array.from(randomBytes(10), (byte) => REFERENCE_ALPHABET[byte % REFERENCE_ALPHABET.length]).join('')}`;

/** One key always gives one id, so the primary key stops a repeated command from issuing a second code. */
const paymentIdFor = ({ sender, key }: Origin) =>
  key
    ? sha256Hex(`${sender.id} ${key}`).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5')
    : randomUUID();

export async function startQr(context: Context, origin: Origin, input: QrInput): Promise<PaymentReply> {
  const { manager } = context.db;
  const { sender } = origin;
  const id = input.id ?? paymentIdFor(origin);
  const vehicle = await findVisibleVehicle(context, sender, input.vehicleId);

  if (!(await manager.existsBy(PaymentEntity, { id }))) {
    const [payee, currency] = await Promise.all([
      payeeOf(context, vehicle.siteId),
      currencyOf(context, sender.orgId),
    ]);
    const startedAt = eventTime(vehicle, input.occurredAt, context.clock.now());
    const payment = issueQr(vehicle, {
      id,
      takenBy: sender.id,
      startedAt,
      reference: newReference(),
      payee,
      currency,
    });
    const { raw: inserted } = await manager
      .createQueryBuilder()
      .insert()
      .into(PaymentEntity)
      .values(payment)
      .orIgnore()
      .returning('id')
      .execute();
    if (inserted.length > 0) return { ...payment, vehicle };
  }

  const earlier = await readPayment(context, sender, id);
  if (earlier.method !== 'qr' || earlier.vehicleId !== vehicle.id) throw new Refusal('key_reused');
  return earlier;
}

export async function cancelQr(context: Context, user: Requester, id: string) {
  await findPayment(context, user, id);
  await context.db.manager.update(PaymentEntity, { id, status: 'pending' }, { status: 'expired' });
  return readPayment(context, user, id);
}

export async function confirmQr(context: Context, origin: Origin, id: string, input: ConfirmationInput) {
  const { vehicleId, method } = await findPayment(context, origin.sender, id);
  if (method !== 'qr') throw new Refusal('illegal_move');

  await changeVehicle(context, { vehicleId, origin }, async (vehicle, { now }) => {
    const payments = await listPayments(context, vehicleId);
    const code = payments.find((payment) => payment.id === id && payment.status !== 'paid');
    if (!code) return null;
    if (payments.some((payment) => isSameTransfer(payment, input))) throw new Refusal('already_exists');
    const stamp = { byUserId: origin.authorId, at: eventTime(vehicle, input.occurredAt, now) };
    return { ...confirmQrByHand(begin(vehicle, stamp), code, input.providerRef), paymentExists: true };
  });
  return readPayment(context, origin.sender, id);
}
