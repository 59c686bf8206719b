import { type ChangedTopic, Refusal, type Vehicle } from '@keystand/shared';
import { type EntityManager, type FindOptionsWhere, IsNull, Not } from 'typeorm';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { VehicleEntity } from '../vehicles/vehicles.entity';

const TOKENS_NAMED = 5;

/**
 * Changes an organisation's sites, prices or people, and tells its phones what to load again. Such changes
 * take turns, so a check such as "another manager remains" still holds at the commit. Claims never wait on it.
 */
export const changeSetup = <T>(
  { db }: Context,
  orgId: string,
  topics: ChangedTopic[],
  change: (manager: EntityManager) => Promise<T>,
) =>
  db.transaction(async (manager) => {
    await manager.query('SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);
    await publish(manager, ...topics.map((topic) => ({ kind: 'changed' as const, orgId, topic })));
    return change(manager);
  });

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
