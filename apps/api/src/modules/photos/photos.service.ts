import { randomUUID } from 'node:crypto';
import {
  canSee,
  earliest,
  EMPTY_LEDGER,
  MAX_PHOTOS_PER_STAGE,
  type PhotoStage,
  photoUrl,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import { PhotoEntity, photoKeys } from '../../database/entities/photos.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { findVisibleVehicle } from '../vehicles/vehicles.service';
import { developPhoto } from './develop-photo';

interface Upload {
  vehicleId: string;
  bytes: Buffer;
  stage: PhotoStage;
  id?: string;
  occurredAt?: string;
}

const storeFailed =
  ({ log }: Context) =>
  (error: unknown): never => {
    log.error({ err: error }, 'The photo store failed');
    throw new Refusal('photos_unavailable');
  };

async function storeFiles(context: Context, bytes: Buffer) {
  const { full, thumb } = await developPhoto(bytes);
  const fileId = randomUUID();
  const keys = photoKeys(fileId);
  await Promise.all([context.photos.put(keys.full, full), context.photos.put(keys.thumb, thumb)]).catch(
    storeFailed(context),
  );
  return fileId;
}

/** A driver's photo may sync after the car has passed to someone else, so having driven it is enough. */
async function mayPhotograph({ db }: Context, user: Requester, vehicle: Vehicle) {
  return (
    canSee(user, vehicle) ||
    db.manager.existsBy(StateEventEntity, { vehicleId: vehicle.id, driverId: user.id })
  );
}

/** The files are stored before the row that names them, so an acknowledged photo can always be read. */
export async function addPhoto(context: Context, origin: Origin, upload: Upload) {
  const { vehicleId, stage, id = randomUUID() } = upload;
  const url = photoUrl(vehicleId, id);
  let fileId: string | undefined;

  const result = await changeVehicle(context, { vehicleId, origin }, async (vehicle, { now }) => {
    if (!(await mayPhotograph(context, origin.sender, vehicle))) throw new Refusal('forbidden');
    if (vehicle.photoUrls.includes(url)) return null;
    const taken = await context.db.manager.countBy(PhotoEntity, { vehicleId, stage });
    if (taken >= MAX_PHOTOS_PER_STAGE) throw new Refusal('too_many_photos');

    fileId ??= await storeFiles(context, upload.bytes);
    const takenAt = earliest(upload.occurredAt ?? now, now);
    return {
      stamp: { byUserId: origin.authorId, at: takenAt },
      vehicle: { ...vehicle, photoUrls: [...vehicle.photoUrls, url] },
      photo: { id, vehicleId, fileId, stage, takenBy: origin.authorId, takenAt },
      events: [],
      flags: [],
      ...EMPTY_LEDGER,
    };
  });
  if (fileId) await removeIfUnused(context, vehicleId, fileId);
  return { photoUrls: result.vehicle.photoUrls };
}

/** An upload that was overtaken by its own repeat leaves files that no purge would ever find. */
async function removeIfUnused({ db, photos }: Context, vehicleId: string, fileId: string) {
  if (await db.manager.existsBy(PhotoEntity, { vehicleId, fileId })) return;
  await Promise.allSettled(Object.values(photoKeys(fileId)).map((key) => photos.remove(key)));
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
  return context.photos.get(photoKeys(photo.fileId)[size]).catch(storeFailed(context));
}
