import { type BankNotice, type PaymentCode, Refusal } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentCodeEntity } from '../../database/entities/payment-codes.entity';
import type { Context } from '../../shared/context';
import { announceCode } from '../ledger/codes.service';
import { withTransfersLocked } from '../ledger/transfers.repository';
import { hearPayeeOf } from './heard-payees.service';
import { applyTransfer, withdraw } from './transfers.service';

/** A failure names no transfer. Should a repeated one take a good transfer off, that transfer's own notice puts it back. */
async function applyFailure(context: Context, manager: EntityManager, code: PaymentCode) {
  await manager.update(PaymentCodeEntity, code.id, { status: 'failed' });
  await withdraw(
    context,
    { vehicleId: code.vehicleId, origin: null, manager },
    ({ reference }) => reference === code.reference,
  );
  await announceCode(manager, code);
}

export const applyNotice = (context: Context, orgId: string, notice: BankNotice) =>
  withTransfersLocked(context.db, orgId, async (manager) => {
    const [code] = await manager.findBy(PaymentCodeEntity, {
      reference: notice.data.reference,
      site: { orgId },
    });
    if (!code) throw new Refusal('not_found');
    if (notice.type === 'payment.failed') return applyFailure(context, manager, code);
    await hearPayeeOf(manager, orgId, code, notice.data.currency);
    await applyTransfer(context, manager, orgId, { ...notice.data, vehicleId: code.vehicleId, code });
  });
