import type { Booking } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { moment, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { VehicleRow } from './vehicles.entity';

export interface BookingRow extends Booking {
  vehicle?: VehicleRow;
}

/** It is kept apart from its vehicle, whose version a driver's queued step may be counting on. */
export const BookingEntity = new EntitySchema<BookingRow>({
  name: 'Booking',
  tableName: 'bookings',
  columns: { vehicleId: { ...uuid, primary: true }, bringAt: moment },
  relations: { vehicle: relationsFrom('bookings')('Vehicle', 'vehicleId', 'CASCADE') },
});
