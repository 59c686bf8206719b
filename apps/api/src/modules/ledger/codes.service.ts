import type { PaymentCode, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { publish } from '../../shared/change-feed';

/** A code changes no vehicle, so the site's phones are told of it apart. */
export const announceCode = (manager: EntityManager, { siteId }: Pick<PaymentCode, 'siteId'>) =>
  publish(manager, { kind: 'changed', siteId, topic: 'payments' });

/** For a stay that is priced anew: a QR on show no longer asks for what its guest owes. */
export async function expireLiveCodes(manager: EntityManager, vehicle: Vehicle) {
  const live = { vehicleId: vehicle.id, status: 'pending' } as const;
  const { affected } = await manager.update(PaymentCodeEntity, live, { status: 'expired' });
  if (affected) await announceCode(manager, vehicle);
}
