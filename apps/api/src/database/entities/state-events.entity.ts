import type { StateEvent } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { json, moment, nullable, text, uuid } from '../columns';
import { migrationIndexes, relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('state_events');

interface StateEventRow extends StateEvent {
  vehicle?: VehicleRow;
  author?: UserRow;
  driver?: UserRow;
}

export const StateEventEntity = new EntitySchema<StateEventRow>({
  name: 'StateEvent',
  tableName: 'state_events',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    vehicleId: uuid,
    kind: text,
    from: nullable(text),
    to: text,
    byUserId: nullable(uuid),
    driverId: nullable(uuid),
    at: moment,
    recordedAt: moment,
    detail: json,
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    author: belongsTo('User', 'byUserId'),
    driver: belongsTo('User', 'driverId'),
  },
  indices: [
    { name: 'state_events_vehicle', columns: ['vehicleId'] },
    { name: 'state_events_claims', columns: ['recordedAt'], where: "kind = 'claim'" },
    {
      name: 'state_events_corrections',
      columns: ['vehicleId'],
      where: "kind IN ('correct', 'change_method')",
    },
    ...migrationIndexes('state_events_parkers', 'state_events_handovers'),
  ],
});
