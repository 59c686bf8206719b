import { EntitySchema } from 'typeorm';
import { integer, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { VehicleRow } from './vehicles.entity';

interface ReplacedTicketRow {
  secret: string;
  vehicleId: string;
  /** The stay's last version to have it. */
  version: number;
  vehicle?: VehicleRow;
}

/** Tells a link that was ended from one whose claim has yet to sync. */
export const ReplacedTicketEntity = new EntitySchema<ReplacedTicketRow>({
  name: 'ReplacedTicket',
  tableName: 'replaced_tickets',
  columns: {
    secret: { ...text, primary: true },
    vehicleId: { ...uuid, primary: true },
    version: { ...integer, primary: true },
  },
  relations: { vehicle: relationsFrom('replaced_tickets')('Vehicle', 'vehicleId', 'CASCADE') },
  indices: [{ name: 'replaced_tickets_vehicle', columns: ['vehicleId'] }],
});
