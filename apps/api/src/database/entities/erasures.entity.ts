import type { Erasure, Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { listOf, moment, unread, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('erasures');

interface ErasureRow extends Erasure {
  orgId: string;
  vehicle?: VehicleRow;
  organisation?: Organisation;
}

/** A stay whose guest was erased. A phone that was out of touch learns from these what to let go of. */
export const ErasureEntity = new EntitySchema<ErasureRow>({
  name: 'Erasure',
  tableName: 'erasures',
  columns: { vehicleId: { ...uuid, primary: true }, orgId: unread(uuid), at: moment, photoIds: listOf(uuid) },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    organisation: belongsTo('Organisation', 'orgId'),
  },
  indices: [{ name: 'erasures_since', columns: ['orgId', 'at'] }],
});
