import { randomUUID } from 'node:crypto';
import {
  applyCommand,
  backdateStay,
  decideCommand,
  EMPTY_LEDGER,
  eventTime,
  isErased,
  photoUrl,
  type Sighting,
  type Vehicle,
  witnessed,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PhotoEntity, type PhotoRow } from '../../database/entities/photos.entity';
import type { Context } from '../../shared/context';
import { changeVehicle } from './commands.service';
import type { Origin } from './origin';
import type { Decision } from './outcomes.repository';

// What reaches a stay after it was continued, and is true of the car, goes on to the stays that took the car over.

async function changeLaterStays(
  context: Context,
  manager: EntityManager,
  { continuedAs }: Vehicle,
  decide: Parameters<typeof changeVehicle>[2],
) {
  if (!continuedAs) return;
  const { vehicle } = await changeVehicle(context, { vehicleId: continuedAs, origin: null, manager }, decide);
  await changeLaterStays(context, manager, vehicle, decide);
}

/** It answers with the stay that was named. */
export const recordSighting = (context: Context, origin: Origin, vehicleId: string, seen: Sighting) =>
  context.db.transaction(async (manager) => {
    const { driverId, at: occurredAt } = seen;
    const command = { action: 'report_sighting', sighting: seen } as const;
    const { vehicle, replaced } = await changeVehicle(
      context,
      { vehicleId, origin, driverId, occurredAt, manager },
      (named, facts) => decideCommand(named, { command, occurredAt }, facts),
    );
    if (!replaced) return vehicle;
    const author = { id: origin.authorId, role: origin.sender.role };
    await changeLaterStays(context, manager, vehicle, (stay, { now }) =>
      applyCommand(
        stay,
        { ...command, sighting: witnessed(vehicle, seen, { author, now }) },
        { byUserId: author.id, at: eventTime(stay, occurredAt, now) },
      ),
    );
    return vehicle;
  });

export const withPhoto = (vehicle: Vehicle, photo: Omit<PhotoRow, 'vehicleId'>): Decision => ({
  stamp: { byUserId: photo.takenBy, at: photo.takenAt },
  vehicle: { ...vehicle, photoUrls: [...vehicle.photoUrls, photoUrl(vehicle.id, photo.id)] },
  photo: { ...photo, vehicleId: vehicle.id },
  events: [],
  flags: [],
  ...EMPTY_LEDGER,
});

/** A stay that has the file already is passed over, so a repeated upload finishes what a failed one began. */
export function sharePhoto(context: Context, vehicle: Vehicle, id: string) {
  const { manager } = context.db;
  return changeLaterStays(context, manager, vehicle, async (stay) => {
    const photo = await manager.findOneBy(PhotoEntity, { id, vehicleId: vehicle.id });
    if (
      !photo ||
      isErased(stay) ||
      (await manager.existsBy(PhotoEntity, { vehicleId: stay.id, fileId: photo.fileId }))
    )
      return null;
    return withPhoto(stay, { ...photo, id: randomUUID() });
  });
}

export async function backdateNextStay(context: Context, manager: EntityManager, refunded: Vehicle) {
  const { continuedAs: vehicleId } = refunded;
  if (!vehicleId) return;
  await changeVehicle(context, { vehicleId, origin: null, manager }, (stay) => backdateStay(stay, refunded));
}
