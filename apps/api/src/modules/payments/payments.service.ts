import { randomUUID } from 'node:crypto';
import {
  begin,
  type CardInput,
  type CashInput,
  type CommandRequest,
  decideCommand,
  deskPaymentOf,
  eventTime,
  type Ledger,
  type Outcome,
  paymentOf,
  type PaymentReply,
  type PaymentStart,
  Refusal,
  requireVersion,
  startOfPayment,
  unpaidCode,
  type Vehicle,
  withMoneyOnCode,
} from '@keystand/shared';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { NO_MONEY, readLedger, readMoney } from '../ledger/ledger.repository';
import { changeVehicle, type Subject } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import type { CommandResult } from '../vehicles/repeats';

/** The stay that a payment, a refund or a QR code belongs to. */
export async function vehicleIdOf({ db: { manager } }: Context, user: Requester, id: string) {
  const found =
    (await manager.findOneBy(PaymentEntity, { id })) ?? (await manager.findOneBy(PaymentCodeEntity, { id }));
  if (!found?.vehicleId) throw new Refusal('not_found');
  requireSite(user, found.siteId);
  return found.vehicleId;
}

async function findPayment({ db: { manager }, clock }: Context, vehicleId: string, id: string | null) {
  const movements = await manager.findBy(PaymentEntity, { vehicleId });
  const row = movements.find((movement) => movement.id === id);
  const codes = row && row.method !== 'qr' ? [] : await manager.findBy(PaymentCodeEntity, { vehicleId });
  const code = codes.find((listed) => listed.id === id);
  if (row && (row.kind === 'refund' || !row.reverses)) return paymentOf(vehicleId, row, { movements }, code);
  if (!code) throw new Refusal('not_found');
  return withMoneyOnCode(unpaidCode(code, clock.now()), { movements });
}

/** The payment or refund that a command made, with the vehicle as it left it. */
export const paymentReply = async (
  context: Context,
  { vehicle, paymentId }: CommandResult,
): Promise<PaymentReply> => ({
  ...(await findPayment(context, vehicle.id, paymentId)),
  vehicle,
});

/** The vehicle is read second, so a paid payment never comes with a vehicle that has not heard of it. */
export async function readPaymentOf(context: Context, vehicleId: string, id: string): Promise<PaymentReply> {
  const payment = await findPayment(context, vehicleId, id);
  return { ...payment, vehicle: await context.db.manager.findOneByOrFail(VehicleEntity, { id: vehicleId }) };
}

export const readPayment = async (context: Context, user: Requester, id: string) =>
  readPaymentOf(context, await vehicleIdOf(context, user, id), id);

/** A code's payment takes the code's id, so no caller may give that id to another row. */
export async function refuseCodeId({ db }: Context, id: string | undefined) {
  if (id && (await db.manager.existsBy(PaymentCodeEntity, { id }))) throw new Refusal('key_reused');
}

/** Only a stay with a part paid costs a query. */
export async function startOf({ db, clock }: Context, vehicle: Vehicle, sent: PaymentStart) {
  const now = clock.now();
  const { payments } = vehicle.paidMinor > 0 ? await readMoney(db.manager, vehicle.id, now) : NO_MONEY;
  return startOfPayment(vehicle, sent, payments, now);
}

export async function recordDeskPayment(context: Context, origin: Origin, input: CashInput | CardInput) {
  const { id = randomUUID(), vehicleId, occurredAt } = input;
  await refuseCodeId(context, id);
  const result = await changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, facts) => {
    const command = deskPaymentOf({ ...input, startedAt: await startOf(context, vehicle, input) }, id);
    return decideCommand(vehicle, { command, occurredAt }, facts);
  });
  return paymentReply(context, result);
}

/** Changes a stay's money, deciding on its whole ledger. Each such change is a new version, so none is missed. */
export const changeLedger = (
  context: Context,
  subject: Subject & Omit<CommandRequest, 'command'>,
  decide: (outcome: Outcome, ledger: Ledger) => Outcome | null | Promise<Outcome | null>,
) =>
  changeVehicle(context, subject, async (vehicle, { author, now }) => {
    requireVersion(vehicle, subject.expectedVersion);
    const stamp = { byUserId: author?.id ?? null, at: eventTime(vehicle, subject.occurredAt, now) };
    return decide(begin(vehicle, stamp), await readLedger(subject.manager ?? context.db.manager, vehicle.id));
  });
