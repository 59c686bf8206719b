import type { Flag } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, json, moment, nullable, primaryId, text, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { CashUpRow } from './cash-ups.entity';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('flags');

interface FlagRow extends Flag {
  site?: SiteRow;
  vehicle?: VehicleRow;
  cashUp?: CashUpRow;
  author?: UserRow;
  closer?: UserRow;
}

export const FlagEntity = new EntitySchema<FlagRow>({
  name: 'Flag',
  tableName: 'flags',
  columns: {
    id: primaryId,
    siteId: uuid,
    kind: text,
    vehicleId: nullable(uuid),
    cashUpId: nullable(uuid),
    paymentId: nullable(uuid),
    byUserId: nullable(uuid),
    amountMinor: nullable(amount),
    expectedMinor: nullable(amount),
    detail: nullable(json),
    at: moment,
    closedAt: nullable(moment),
    closedBy: nullable(uuid),
    closingNote: nullable(text),
  },
  relations: {
    site: belongsTo('Site', 'siteId'),
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    cashUp: belongsTo('CashUp', 'cashUpId'),
    author: belongsTo('User', 'byUserId'),
    closer: belongsTo('User', 'closedBy'),
  },
  indices: [
    { name: 'flags_vehicle', columns: ['vehicleId'] },
    { name: 'flags_closed', columns: ['siteId', 'closedAt', 'id'], where: '"closedAt" IS NOT NULL' },
    { name: 'flags_photo_missing', columns: ['vehicleId'], unique: true, where: "kind = 'photo_missing'" },
    ...migrationIndexes('flags_open'),
  ],
  checks: checks({ flags_closing: 'num_nonnulls("closedAt", "closingNote") IN (0, 2)' }),
});
