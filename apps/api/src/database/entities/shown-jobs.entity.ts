import { EntitySchema } from 'typeorm';
import { moment, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('shown_jobs');

interface ShownJobRow {
  driverId: string;
  vehicleId: string;
  /** That of the latest copy that was on the driver's screen. */
  lastEventAt: string;
  driver?: UserRow;
  vehicle?: VehicleRow;
}

/** It is kept apart from its vehicle, so that showing a job changes no version and no board. */
export const ShownJobEntity = new EntitySchema<ShownJobRow>({
  name: 'ShownJob',
  tableName: 'shown_jobs',
  columns: {
    driverId: { ...uuid, primary: true },
    vehicleId: { ...uuid, primary: true },
    lastEventAt: moment,
  },
  relations: { driver: belongsTo('User', 'driverId'), vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE') },
});
