import { Refusal, type Vehicle } from '@keystand/shared';
import { type EntityManager, type FindOptionsWhere, IsNull, Not } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';

const TOKENS_NAMED = 5;

/** Refuses, naming their tokens, while any matching vehicle is on a board: open, or still to arrive. */
export async function requireNoOpenVehicle(manager: EntityManager, where: FindOptionsWhere<Vehicle>) {
  const vehicles = await manager.find(VehicleEntity, {
    select: { id: true, token: true },
    where: [
      { handedOverAt: IsNull(), ...where },
      { driverId: Not(IsNull()), atDeskAt: IsNull(), ...where },
    ],
    order: { token: 'ASC' },
  });
  if (vehicles.length === 0) return;
  const tokens = vehicles.slice(0, TOKENS_NAMED).map(({ token }) => token);
  throw new Refusal('has_open_vehicles', { count: vehicles.length, tokens: tokens.join(', ') });
}
