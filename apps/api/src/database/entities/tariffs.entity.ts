import type { Organisation, Tariff } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, integer, json, moment, nullable, primaryId, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';

const belongsTo = relationsFrom('tariffs');

export interface TariffRow extends Omit<Tariff, 'timezone'> {
  orgId: string;
  archivedAt: string | null;
  organisation?: Organisation;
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
    steps: nullable(json),
    unitMinutes: nullable(integer),
    flatMinor: nullable(amount),
    otherPrices: nullable(json),
    freeWait: { ...boolean, default: false },
    archivedAt: nullable(moment),
  },
  relations: { organisation: belongsTo('Organisation', 'orgId') },
  indices: [{ name: 'tariffs_organisation', columns: ['orgId'] }],
  checks: checks({
    tariffs_graceMinutes_check: '"graceMinutes" >= 0',
    tariffs_firstHourMinor_check: '"firstHourMinor" >= 0',
    tariffs_perHourMinor_check: '"perHourMinor" >= 0',
    tariffs_dailyCapMinor_check: '"dailyCapMinor" >= 0',
    tariffs_employeeRateMinor_check: '"employeeRateMinor" >= 0',
    tariffs_unitMinutes_check: '"unitMinutes" > 0',
    tariffs_flatMinor_check: '"flatMinor" >= 0',
    tariffs_taxRatePct_check: '"taxRatePct" BETWEEN 0 AND 30',
  }),
});
