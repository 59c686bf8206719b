import type { Movement } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentEntity } from '../../database/entities/payments.entity';

/** A second row with one id, or a second reversal of one payout, is left out. */
export const insertPayout = (manager: EntityManager, row: Movement) =>
  manager
    .createQueryBuilder()
    .insert()
    .into(PaymentEntity)
    .values({ ...row, recordedAt: row.paidAt })
    .orIgnore()
    .execute();

/** A drawer's payouts that stand, and are uncounted or were made after a moment. */
export const findPayouts = (
  manager: EntityManager,
  drawer: { siteId: string; takenBy: string },
  since: string,
) =>
  manager
    .createQueryBuilder(PaymentEntity, 'payout')
    .addSelect('payout.cashUpId')
    .where({ ...drawer, kind: 'payout' })
    .andWhere('payout.reverses IS NULL AND (payout.cashUpId IS NULL OR payout.paidAt > :since)', { since })
    .andWhere('NOT EXISTS (SELECT FROM payments later WHERE later.reverses = payout.id)')
    .orderBy('payout.paidAt', 'DESC')
    .getMany();
