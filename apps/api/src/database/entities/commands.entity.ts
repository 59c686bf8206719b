import type { Vehicle } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { json, nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { VehicleRow } from './vehicles.entity';

export interface CommandRow {
  authorId: string;
  key: string;
  /** The method and path that it was sent to, with `:id` for the vehicle's. */
  target: string;
  vehicleId: string;
  /** How far the stay had come once the command was done. It says nothing of the car or its customer. */
  progress: Partial<Vehicle>;
  paymentId: string | null;
  vehicle?: VehicleRow;
}

/** Each command that succeeded, kept so that a repeat gets the same answer. */
export const CommandEntity = new EntitySchema<CommandRow>({
  name: 'Command',
  tableName: 'commands',
  columns: {
    authorId: { ...uuid, primary: true },
    key: { ...text, primary: true, collation: 'C' },
    target: text,
    vehicleId: uuid,
    progress: json,
    paymentId: nullable(uuid),
  },
  relations: { vehicle: relationsFrom('commands')('Vehicle', 'vehicleId', 'CASCADE') },
  indices: [{ name: 'commands_vehicle', columns: ['vehicleId'] }],
});
