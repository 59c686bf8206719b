import { transferKey } from '@keystand/shared';
import type { DataSource, EntityManager } from 'typeorm';
import { PaymentEntity } from '../../database/entities/payments.entity';

/**
 * Runs work on an organisation's bank transfers in a transaction, one at a time, so that what it finds of a reference
 * on other stays still holds at the commit. No other write waits on this lock.
 */
export const withTransfersLocked = <T>(
  db: DataSource,
  orgId: string,
  work: (manager: EntityManager) => Promise<T>,
) =>
  db.transaction(async (manager) => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('transfers'), hashtext($1))`, [orgId]);
    return work(manager);
  });

/** The rows, on any of an organisation's stays, that hold a bank reference. One that was replaced has given it up. */
export const findTransferRows = (manager: EntityManager, orgId: string, providerRef: string) =>
  manager
    .createQueryBuilder(PaymentEntity, 'payment')
    .innerJoin('payment.site', 'site', 'site.orgId = :orgId', { orgId })
    .where({ transferKey: transferKey(providerRef) })
    .andWhere('NOT EXISTS (SELECT FROM payments later WHERE later.replaces = payment.id)')
    .getMany();
