import type { PaymentCode } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, moment, nullable, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('payment_codes');

interface PaymentCodeRow extends PaymentCode {
  vehicle?: VehicleRow;
  site?: SiteRow;
  taker?: UserRow;
}

export const PaymentCodeEntity = new EntitySchema<PaymentCodeRow>({
  name: 'PaymentCode',
  tableName: 'payment_codes',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: uuid,
    siteId: uuid,
    status: text,
    amountMinor: amount,
    tipMinor: amount,
    takenBy: nullable(uuid),
    reference: text,
    payload: text,
    providerRef: nullable(text),
    startedAt: moment,
    createdAt: moment,
    expiresAt: moment,
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    site: belongsTo('Site', 'siteId'),
    taker: belongsTo('User', 'takenBy'),
  },
  indices: [
    { name: 'payment_codes_vehicle', columns: ['vehicleId'] },
    { name: 'payment_codes_reference', columns: ['reference'], unique: true },
  ],
  checks: checks({
    payment_codes_status_check: "status IN ('pending', 'failed', 'expired')",
    payment_codes_amounts: '"amountMinor" > 0 AND "tipMinor" >= 0',
  }),
});
