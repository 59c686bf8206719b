import { randomUUID } from 'node:crypto';
import {
  canSee,
  earliest,
  EMPTY_LEDGER,
  isRecent,
  MAX_PHOTOS_PER_STAGE,
  type PhotoStage,
  photoUrl,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import { PhotoEntity } from '../../database/entities/photos.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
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

/** A driver's photo may sync after the car has passed to someone else, so having driven it is enough. */
async function mayPhotograph({ db }: Context, user: Requester, vehicle: Vehicle) {
  return (
    canSee(user, vehicle) ||
    db.manager.existsBy(StateEventEntity, { vehicleId: vehicle.id, driverId: user.id })
  );
}

/** The files are stored before the row that names them, so an acknowledged photo can always be read. */
export async function addPhoto(context: Context, origin: Origin, upload: Upload) {
  const { vehicleId, stage, occurredAt, id = randomUUID() } = upload;
  const url = photoUrl(vehicleId, id);
  const fileId = randomUUID();
  let stored: OpenUpload | undefined;

  const saving = changeVehicle(context, { vehicleId, origin, occurredAt }, async (vehicle, { now }) => {
    // A phone with no signal may show a car that is another's by then. What it photographed is kept, under its user's name.
    if (!occurredAt && !(await mayPhotograph(context, origin.sender, vehicle)))
      throw new Refusal('forbidden');
    if (vehicle.photoUrls.includes(url)) return null;
    const takenAt = earliest(occurredAt ?? now, now);
    if (stage === 'after_handover' && !isRecent(vehicle, takenAt)) throw new Refusal('illegal_move');
    const taken = await context.db.manager.countBy(PhotoEntity, { vehicleId, stage });
    if (taken >= MAX_PHOTOS_PER_STAGE) throw new Refusal('too_many_photos');

    stored ??= await storeFiles(context, { fileId, vehicleId }, await developPhoto(upload.bytes));
    return {
      stamp: { byUserId: origin.authorId, at: takenAt },
      vehicle: { ...vehicle, photoUrls: [...vehicle.photoUrls, url] },
      photo: { id, vehicleId, fileId, stage, takenBy: origin.authorId, takenAt },
      events: [],
      flags: [],
      ...EMPTY_LEDGER,
    };
  });
  // After any failure but a refusal the row may yet be committed, so its files are left for the scheduled job.
  const isFinal = await saving.then(
    () => true,
    (error) => error instanceof Refusal,
  );
  if (stored && isFinal) await settleUpload(context, stored);
  return { photoUrls: (await saving).vehicle.photoUrls };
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
