import { randomUUID } from 'node:crypto';
import {
  canSee,
  earliest,
  isErased,
  isRecent,
  MAX_PHOTOS_PER_STAGE,
  type PhotoStage,
  photoUrl,
  Refusal,
  type StateEvent,
  type Vehicle,
} from '@keystand/shared';
import { PhotoEntity } from '../../database/entities/photos.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
import { sharePhoto, withPhoto } from '../vehicles/linked-stays.service';
import type { Origin } from '../vehicles/origin';
import { findVisibleVehicle } from '../vehicles/vehicles.service';
import { developPhoto } from './develop-photo';
import type { OpenUpload } from './open-uploads.repository';
import { readFile, settleUpload, storeFiles } from './photo-files.service';

interface Upload {
  vehicleId: string;
  bytes: Buffer;
  stage: PhotoStage;
  id?: string;
  occurredAt?: string;
}

/** The event left the car as a job for anyone: no driver was named by it, or by the same command. */
const offeredToAll = ({ from, to, driverId, recordedAt }: StateEvent, index: number, events: StateEvent[]) =>
  from !== to &&
  (to === 'claimed' || to === 'release_requested') &&
  !driverId &&
  events[index + 1]?.recordedAt !== recordedAt;

/**
 * A driver's photo may sync after the car has passed to someone else, so having driven it is enough. So is a dated
 * photo of a car that was once anyone's job, which they may have taken with no signal.
 */
async function mayPhotograph({ db }: Context, user: Requester, vehicle: Vehicle, isDated: boolean) {
  if (canSee(user, vehicle)) return true;
  const events = await db.manager.find(StateEventEntity, {
    where: { vehicleId: vehicle.id },
    order: { id: 'ASC' },
  });
  return events.some(({ driverId }) => driverId === user.id) || (isDated && events.some(offeredToAll));
}

/** The files are stored before the row that names them, so an acknowledged photo can always be read. */
export async function addPhoto(context: Context, origin: Origin, upload: Upload) {
  const { vehicleId, stage, occurredAt, id = randomUUID() } = upload;
  const url = photoUrl(vehicleId, id);
  const fileId = randomUUID();
  let stored: OpenUpload | undefined;

  const saving = changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, { now }) => {
    if (!(await mayPhotograph(context, origin.sender, vehicle, Boolean(occurredAt))))
      throw new Refusal('forbidden');
    if (isErased(vehicle)) throw new Refusal('guest_erased');
    if (vehicle.photoUrls.includes(url)) return null;
    const takenAt = earliest(occurredAt ?? now, now);
    if (stage === 'after_handover' && !isRecent(vehicle, takenAt)) throw new Refusal('illegal_move');
    // A phone with no signal cannot know how many its colleagues have taken.
    const counted = { vehicleId, stage, ...(occurredAt && { takenBy: origin.authorId }) };
    const taken = await context.db.manager.countBy(PhotoEntity, counted);
    if (taken >= MAX_PHOTOS_PER_STAGE) throw new Refusal('too_many_photos');

    stored ??= await storeFiles(context, { fileId, vehicleId }, await developPhoto(upload.bytes));
    return withPhoto(vehicle, { id, fileId, stage, takenBy: origin.authorId, takenAt });
  });
  // After any failure but a refusal the row may yet be committed, so its files are left for the scheduled job.
  const isFinal = await saving.then(
    () => true,
    (error) => error instanceof Refusal,
  );
  if (stored && isFinal) await settleUpload(context, stored);
  const { vehicle } = await saving;
  await sharePhoto(context, vehicle, id);
  return { photoUrls: vehicle.photoUrls };
}

export async function readPhoto(
  context: Context,
  user: Requester,
  vehicleId: string,
  id: string,
  size: 'full' | 'thumb',
) {
  await findVisibleVehicle(context, user, vehicleId);
  const photo = await context.db.manager.findOneBy(PhotoEntity, { id, vehicleId });
  if (!photo) throw new Refusal('not_found');
  return readFile(context, photo.fileId, size);
}
