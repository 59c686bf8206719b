import { EMPTY_LEDGER, type Ledger, paymentsOf } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';

export const readLedger = async (manager: EntityManager, vehicleId: string): Promise<Ledger> => ({
  lines: await manager.find(BillLineEntity, { where: { vehicleId }, order: { at: 'ASC', feeMinor: 'DESC' } }),
  movements: await manager.find(PaymentEntity, {
    where: { vehicleId },
    order: { paidAt: 'ASC', reverses: 'ASC' },
  }),
});

/** A stay's ledger, and the payments and codes that the API works out from it. */
export async function readMoney(manager: EntityManager, vehicleId: string, now: string) {
  const ledger = await readLedger(manager, vehicleId);
  const codes = await manager.findBy(PaymentCodeEntity, { vehicleId });
  return { ledger, payments: paymentsOf(vehicleId, ledger, codes, now) };
}

export const NO_MONEY = { ledger: EMPTY_LEDGER, payments: [] };
