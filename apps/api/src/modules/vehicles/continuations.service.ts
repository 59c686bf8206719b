import { randomUUID } from 'node:crypto';
import { type ContinuationInput, continueStay, eventTime, photoUrl, Refusal } from '@keystand/shared';
import { PhotoEntity } from '../../database/entities/photos.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { loadForClaim } from './commands.repository';
import { changeVehicle } from './commands.service';
import type { Origin } from './origin';
import { saveOutcome } from './outcomes.repository';
import { findPassFor } from './pass-stays.service';

/** Both stays are stored or neither. Their photos share files, which the purge removes with the later stay. */
export const continueVehicle = (
  context: Context,
  origin: Origin,
  vehicleId: string,
  input: ContinuationInput,
) =>
  context.db.transaction(async (manager) => {
    const { id = randomUUID() } = input;
    let stays: ReturnType<typeof continueStay> | undefined;
    const { vehicle: ended, replaced } = await changeVehicle(
      context,
      { vehicleId, origin, manager },
      async (vehicle, { now }) => {
        const { siteId, serviceId } = vehicle;
        const { siteActive, serviceOpen } = await loadForClaim(manager, { origin: null, siteId, serviceId });
        const stamp = { byUserId: origin.authorId, at: eventTime(vehicle, undefined, now) };
        stays = continueStay(
          vehicle,
          { ...input, id, spareSecret: newLinkSecret(), siteActive, serviceOpen },
          stamp,
        );
        return stays.ended;
      },
    );
    if (!replaced || !stays) {
      const repeated =
        ended.continuedAs && (await manager.findOneBy(VehicleEntity, { id: ended.continuedAs }));
      if (!repeated) throw new Refusal('not_found');
      return repeated;
    }

    const earlier = await manager.find(PhotoEntity, { where: { vehicleId }, order: { takenAt: 'ASC' } });
    const photos = earlier.map((photo) => ({ ...photo, id: randomUUID(), vehicleId: id }));
    const vehicle = {
      ...stays.begun.vehicle,
      pass: await findPassFor(manager, stays.begun.vehicle),
      photoUrls: photos.map((photo) => photoUrl(id, photo.id)),
    };
    await saveOutcome(
      manager,
      { ...stays.begun, vehicle },
      { before: null, origin: null, now: context.clock.now() },
    );
    if (photos.length > 0) await manager.insert(PhotoEntity, photos);
    return vehicle;
  });
