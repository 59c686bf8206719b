import { flagIf, type Outcome, plateOfOtherCar } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';

/** Judges a correction together with all those of its stay that no manager has reviewed. */
export async function flagAnotherCar(manager: EntityManager, corrected: Outcome) {
  const { vehicle, events } = corrected;
  if (!events.some(({ detail }) => detail.previousPlate ?? detail.replaced)) return corrected;
  const vehicleId = vehicle.id;
  const flags = await manager.findBy(FlagEntity, { vehicleId, kind: 'another_car' });
  if (flags.some(({ closedAt }) => !closedAt)) return corrected;

  const earlier = await manager.find(StateEventEntity, {
    where: { vehicleId, kind: 'correct' },
    order: { id: 'ASC' },
  });
  const unreviewed = earlier.filter(({ recordedAt }) =>
    flags.every(({ closedAt }) => closedAt && closedAt < recordedAt),
  );
  const previousPlate = plateOfOtherCar(
    vehicle,
    [...unreviewed, ...events].map(({ detail }) => detail),
  );
  return flagIf(previousPlate !== undefined, corrected, {
    kind: 'another_car',
    detail: { previousPlate, correctedPlate: vehicle.plate },
  });
}
