import type { CashUp, Ledger, Movement, OpenDrawer } from '@keystand/shared';
import { Any, type EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { CashUpEntity } from '../../database/entities/cash-ups.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { selectList } from '../../database/sql';

// A drawer is one user's movements and waivers at one site that name no cash-up yet.

export type Drawer = Pick<CashUp, 'siteId' | 'userId'>;

/** What a drawer held at a moment. */
export const readDrawer = async (
  manager: EntityManager,
  { siteId, userId }: Drawer,
  until: string,
): Promise<Ledger> => ({
  movements: await manager
    .createQueryBuilder(PaymentEntity, 'payment')
    .select(selectList(PaymentEntity, 'payment'))
    .where({ siteId, takenBy: userId, cashUpId: IsNull(), recordedAt: LessThanOrEqual(until) })
    .getRawMany<Movement>(),
  lines: await manager.findBy(BillLineEntity, {
    siteId,
    enteredBy: userId,
    kind: 'waiver',
    cashUpId: IsNull(),
    at: LessThanOrEqual(until),
  }),
});

export async function markCounted(manager: EntityManager, cashUpId: string, { lines, movements }: Ledger) {
  await manager.update(PaymentEntity, { id: Any(movements.map(({ id }) => id)) }, { cashUpId });
  await manager.update(BillLineEntity, { id: Any(lines.map(({ id }) => id)) }, { cashUpId });
}

const findLast = (manager: EntityManager, where: Partial<Drawer>) =>
  manager.findOne(CashUpEntity, { where, order: { closedAt: 'DESC', id: 'DESC' } });

export const findLastCashUp = (manager: EntityManager, { siteId, userId }: Drawer) =>
  findLast(manager, { siteId, userId });

/** Someone who has never counted at a site takes over the float that was last counted there. */
export async function findCarriedFloat(manager: EntityManager, drawer: Drawer) {
  const last =
    (await findLastCashUp(manager, drawer)) ?? (await findLast(manager, { siteId: drawer.siteId }));
  return { carriedFloatMinor: last?.floatMinor ?? null };
}

const HOLDERS = `
  SELECT "userId", users.name AS "userName", min(since) AS since
  FROM (
    SELECT "takenBy", "paidAt" FROM payments WHERE "siteId" = $1 AND "cashUpId" IS NULL
    UNION ALL
    SELECT "enteredBy", at FROM bill_lines WHERE "siteId" = $1 AND kind = 'waiver' AND "cashUpId" IS NULL
  ) held ("userId", since)
  JOIN users ON users.id = "userId"
  GROUP BY "userId", users.name ORDER BY since, "userId"`;

export const findDrawerHolders = (manager: EntityManager, siteId: string) =>
  manager.query<Pick<OpenDrawer, 'userId' | 'userName' | 'since'>[]>(HOLDERS, [siteId]);
