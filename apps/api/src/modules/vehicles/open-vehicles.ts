import { type ErrorDetails, type HeldRecord, Refusal, type Vehicle } from '@keystand/shared';
import { type EntityManager, type FindOptionsWhere, IsNull } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';

const TOKENS_NAMED = 5;

/** The matching vehicles that are on a board: open, or still to arrive. */
export const findOpenVehicles = (manager: EntityManager, where: FindOptionsWhere<Vehicle>) =>
  manager.find(VehicleEntity, {
    where: [
      { handedOverAt: IsNull(), ...where },
      { stillToArrive: true, ...where },
    ],
    order: { token: 'ASC' },
  });

/** Refuses, naming their tokens, while there are any. */
export async function requireNoOpenVehicle(
  manager: EntityManager,
  record: HeldRecord,
  where: FindOptionsWhere<Vehicle>,
  otherCauses?: ErrorDetails,
) {
  const vehicles = await findOpenVehicles(manager, where);
  if (vehicles.length === 0) return;
  const tokens = vehicles.slice(0, TOKENS_NAMED).map(({ token }) => token);
  throw new Refusal('has_open_vehicles', {
    record,
    count: vehicles.length,
    tokens: tokens.join(', '),
    ...otherCauses,
  });
}
