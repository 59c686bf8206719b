import type { Remittance } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PaymentEntity } from '../../database/entities/payments.entity';
import type { StatementRow } from '../../database/entities/statements.entity';
import { insertFromJson } from '../../database/sql';

const COLUMNS = `id, method, "amountMinor", "paidAt", note, reverses,
  (SELECT name FROM users WHERE users.id = "approvedBy") AS "enteredByName"`;

export const findRemittances = (manager: EntityManager, statementId: string) =>
  manager.query<Remittance[]>(
    `SELECT ${COLUMNS} FROM payments WHERE "statementId" = $1 ORDER BY "recordedAt", reverses NULLS FIRST`,
    [statementId],
  );

/** It has no taker, which keeps it out of every drawer. */
export async function insertRemittance(
  manager: EntityManager,
  { id: statementId, siteId }: StatementRow,
  entry: Omit<Remittance, 'enteredByName'> & { approvedBy: string; recordedAt: string },
) {
  const fixed = { kind: 'remittance', tipMinor: 0, offline: false, startedAt: entry.paidAt };
  const [stored] = await manager.query<[Remittance]>(
    `${insertFromJson(PaymentEntity, {}, '$1')} RETURNING ${COLUMNS}`,
    [JSON.stringify([{ ...entry, ...fixed, statementId, siteId }])],
  );
  return stored;
}

export const clearRemittanceNotes = (manager: EntityManager, siteId: string, paidBefore: string) =>
  manager.query(
    `UPDATE payments SET note = NULL
     WHERE "siteId" = $1 AND kind = 'remittance' AND "paidAt" < $2 AND note IS NOT NULL`,
    [siteId, paidBefore],
  );
