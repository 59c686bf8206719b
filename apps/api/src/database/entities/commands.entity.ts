import { EntitySchema } from 'typeorm';
import { nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import { type Progress, progressColumns, type VehicleRow } from './vehicles.entity';

export interface CommandRow extends Progress {
  authorId: string;
  key: string;
  /** The method and path that it was sent to, with `:id` for the vehicle's. */
  target: string;
  vehicleId: string;
  madePaymentId: string | null;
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
    madePaymentId: nullable(uuid),
    ...progressColumns,
  },
  relations: { vehicle: relationsFrom('commands')('Vehicle', 'vehicleId', 'CASCADE') },
  indices: [{ name: 'commands_vehicle', columns: ['vehicleId'] }],
});
