import type { Tariff } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, integer, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export interface TariffRow extends Tariff {
  orgId: string;
  archivedAt: string | null;
}

export const TariffEntity = new EntitySchema<TariffRow>({
  name: 'Tariff',
  tableName: 'tariffs',
  columns: {
    id: primaryId,
    orgId: uuid,
    name: text,
    graceMinutes: integer,
    firstHourMinor: amount,
    perHourMinor: amount,
    dailyCapMinor: amount,
    employeeRateMinor: amount,
    taxRatePct: { type: 'numeric', precision: 5, scale: 3 },
    taxInclusive: boolean,
    archivedAt: nullable(moment),
  },
});
