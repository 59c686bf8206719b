import type { CashUp } from '@keystand/shared';
import type { EntityManager, EntitySchema } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { CashUpEntity } from '../../database/entities/cash-ups.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { selectList } from '../../database/sql';
import { readCursor } from '../../shared/paging';

export type NamedCashUp = Omit<CashUp, 'expectedMinor' | 'differenceMinor'>;

const cashUps = (manager: EntityManager) =>
  manager
    .createQueryBuilder(CashUpEntity, 'cash_up')
    .select(selectList(CashUpEntity, 'cash_up'))
    .addSelect('site.name', 'siteName')
    .addSelect('site.timezone', 'timezone')
    .addSelect('holder.name', 'userName')
    .addSelect('counter.name', 'closedByName')
    .innerJoin('sites', 'site', 'site.id = cash_up.siteId')
    .innerJoin('users', 'holder', 'holder.id = cash_up.userId')
    .innerJoin('users', 'counter', 'counter.id = cash_up.closedBy');

export const findCashUp = (manager: EntityManager, id: string) =>
  cashUps(manager).where({ id }).getRawOne<NamedCashUp>();

export const findCashUps = (
  manager: EntityManager,
  whose: { siteId: string; userId?: string },
  cursor: string | undefined,
  limit: number,
) =>
  cashUps(manager)
    .where(whose)
    .andWhere('("closedAt", cash_up.id) < (:cursorAt, :cursorId)', readCursor(cursor))
    .orderBy({ 'cash_up.closedAt': 'DESC', 'cash_up.id': 'DESC' })
    .limit(limit)
    .getRawMany<NamedCashUp>();

/** The newest of a cash-up's movements and, apart, of its waivers, each with its vehicle. */
export async function findCountedRows(
  manager: EntityManager,
  cashUpId: string,
  cursor: string | undefined,
  limit: number,
) {
  const newest = <Row extends object>(entity: EntitySchema<Row>, moment: string, condition = 'true') =>
    manager
      .createQueryBuilder(entity, 'entry')
      .leftJoin('entry.vehicle', 'vehicle')
      .addSelect(['vehicle.token', 'vehicle.plate', 'entry.passId'])
      .where(`entry.cashUpId = :cashUpId AND ${condition}`, { cashUpId })
      .andWhere(`(entry.${moment}, entry.id) < (:cursorAt, :cursorId)`, readCursor(cursor))
      .orderBy({ [`entry.${moment}`]: 'DESC', 'entry.id': 'DESC' })
      .limit(limit)
      .getMany();
  return [
    ...(await newest(PaymentEntity, 'paidAt')),
    ...(await newest(BillLineEntity, 'at', "kind = 'waiver'")),
  ];
}
