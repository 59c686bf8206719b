import type { CashUp } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, integer, moment, nullable, text, uuid } from '../../database/columns';

type Derived = 'siteName' | 'timezone' | 'userName' | 'closedByName' | 'expectedMinor' | 'differenceMinor';

/** Written once. It holds its own totals, so it outlives the payments that it counted. */
export const CashUpEntity = new EntitySchema<Omit<CashUp, Derived>>({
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
    countedMinor: amount,
    cashMinor: amount,
    cashCount: integer,
    lateMinor: amount,
    lateCount: integer,
    qrMinor: amount,
    qrCount: integer,
    waivedMinor: amount,
    skipCount: integer,
    note: nullable(text),
  },
});

export const cashUpEntities = [CashUpEntity];
