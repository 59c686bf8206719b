import type { CashUp } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, integer, moment, nullable, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('cash_ups');

type Derived = 'siteName' | 'timezone' | 'userName' | 'closedByName' | 'expectedMinor' | 'differenceMinor';

export interface CashUpRow extends Omit<CashUp, Derived> {
  site?: SiteRow;
  holder?: UserRow;
  counter?: UserRow;
}

/** Written once. It holds its own totals, so it outlives the payments that it counted. */
export const CashUpEntity = new EntitySchema<CashUpRow>({
  name: 'CashUp',
  tableName: 'cash_ups',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    userId: uuid,
    closedBy: uuid,
    previousClosedAt: nullable(moment),
    closedAt: moment,
    floatMinor: amount,
    carriedFloatMinor: nullable(amount),
    countedMinor: amount,
    cashMinor: amount,
    cashCount: integer,
    lateMinor: amount,
    lateCount: integer,
    qrMinor: amount,
    qrCount: integer,
    cashTipMinor: amount,
    cashRefundMinor: amount,
    paidOutMinor: amount,
    earlierCashMinor: amount,
    cardMinor: amount,
    expectedCardMinor: amount,
    tipMinor: amount,
    refundedMinor: amount,
    correctedMinor: amount,
    cardCount: integer,
    terminalMinor: nullable(amount),
    waivedMinor: amount,
    skipCount: integer,
    note: nullable(text),
  },
  relations: {
    site: belongsTo('Site', 'siteId'),
    holder: belongsTo('User', 'userId'),
    counter: belongsTo('User', 'closedBy'),
  },
  indices: [
    { name: 'cash_ups_site', columns: ['siteId', 'closedAt', 'id'] },
    { name: 'cash_ups_drawer', columns: ['siteId', 'userId', 'closedAt', 'id'] },
  ],
  checks: checks({
    cash_ups_floatMinor_check: '"floatMinor" >= 0',
    cash_ups_countedMinor_check: '"countedMinor" >= 0',
  }),
});
