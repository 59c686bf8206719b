import { randomBytes } from 'node:crypto';
import {
  confirmableMinor,
  type ConfirmationInput,
  confirmByHand,
  holdFreeWait,
  issueCode,
  isWaitingFree,
  leftOnCode,
  type PaymentCode,
  type PaymentReply,
  type QrInput,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { announceCode } from '../ledger/codes.service';
import { findTransferRows, withTransfersLocked } from '../ledger/transfers.repository';
import { currencyOf } from '../organisations/organisations.service';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { findVisibleVehicle } from '../vehicles/vehicles.service';
import { changeLedger, readPayment, readPaymentOf, startOf, vehicleIdOf } from './payments.service';

/** Thirty-two characters, so each is equally likely, and none that is misread as another. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newReference = () =>
  `KS${Array.from(randomBytes(10), (byte) => REFERENCE_ALPHABET[byte % REFERENCE_ALPHABET.length]).join('')}`;

/** Issues a code, for the desk or for a guest, and tells the site's phones. */
export async function storeCode(
  context: Context,
  vehicle: Vehicle,
  input: QrInput,
  { id, takenBy, orgId }: Pick<PaymentCode, 'id' | 'takenBy'> & { orgId: string },
) {
  const { manager } = context.db;
  const [{ payee }, currency] = await Promise.all([
    manager.findOneByOrFail(SiteEntity, { id: vehicle.siteId }),
    currencyOf(context, orgId),
  ]);
  const now = context.clock.now();
  const request = { ...input, startedAt: await startOf(context, vehicle, input) };
  const code = issueCode(vehicle, request, {
    id,
    takenBy,
    reference: newReference(),
    payee,
    currency,
    now,
  });
  await manager.createQueryBuilder().insert().into(PaymentCodeEntity).values(code).orIgnore().execute();
  if (isWaitingFree(vehicle))
    await changeVehicle(context, { vehicleId: vehicle.id, origin: null }, (car) => holdFreeWait(car, code));
  await announceCode(manager, code);
}

export async function startQr(context: Context, origin: Origin, input: QrInput): Promise<PaymentReply> {
  const { manager } = context.db;
  const { sender } = origin;
  const id = input.id ?? newRecordId(sender, origin.key ?? undefined);
  const vehicle = await findVisibleVehicle(context, sender, input.vehicleId);

  const isRepeat =
    (await manager.existsBy(PaymentCodeEntity, { id })) || (await manager.existsBy(PaymentEntity, { id }));
  if (!isRepeat) await storeCode(context, vehicle, input, { id, takenBy: sender.id, orgId: sender.orgId });
  const started = await readPayment(context, sender, id);
  if (started.method !== 'qr' || started.vehicleId !== vehicle.id) throw new Refusal('key_reused');
  return started;
}

export async function cancelQr(context: Context, user: Requester, id: string) {
  const { manager } = context.db;
  const vehicleId = await vehicleIdOf(context, user, id);
  const { affected } = await manager.update(
    PaymentCodeEntity,
    { id, status: 'pending' },
    { status: 'expired' },
  );
  const cancelled = await readPaymentOf(context, vehicleId, id);
  if (affected) await announceCode(manager, cancelled);
  return cancelled;
}

/** A transfer is counted once. This gives whether the stay has it already, and refuses where another stay does. */
export async function hasTransfer(
  manager: EntityManager,
  orgId: string,
  vehicleId: string,
  providerRef: string,
) {
  const rows = await findTransferRows(manager, orgId, providerRef);
  if (rows.some((row) => row.vehicleId === vehicleId)) return true;
  if (rows.length > 0) throw new Refusal('reference_used');
  return false;
}

export async function confirmQr(context: Context, origin: Origin, id: string, input: ConfirmationInput) {
  const { sender } = origin;
  const { providerRef, occurredAt } = input;
  const vehicleId = await vehicleIdOf(context, sender, id);

  const { paymentId } = await withTransfersLocked(context.db, sender.orgId, async (manager) => {
    const code = await manager.findOneBy(PaymentCodeEntity, { id });
    if (!code) throw new Refusal('illegal_move');
    return changeLedger(context, { vehicleId, origin, manager, occurredAt }, async (outcome, ledger) => {
      if (leftOnCode(code, ledger) === 0) return null;
      const isOwed = confirmableMinor(outcome.vehicle, code, ledger, outcome.stamp.at) > 0;
      const isCounted = await hasTransfer(manager, sender.orgId, vehicleId, providerRef);
      if (isOwed && isCounted) throw new Refusal('already_exists');
      if (!isOwed && (isCounted || code.providerRef === providerRef)) return null;
      if (!isOwed) await manager.update(PaymentCodeEntity, id, { providerRef });
      return confirmByHand(outcome, code, ledger, input);
    });
  });
  return readPaymentOf(context, vehicleId, paymentId ?? id);
}
