import { randomUUID } from 'node:crypto';
import { photoEndpoints, photoUrl, Refusal } from '@keystand/shared';
import { developPhoto } from '../../apps/api/src/modules/photos/develop-photo';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

export function servePhotos(serve: Serve, { photos, visibleVehicle, save, now }: Memory) {
  serve(photoEndpoints.add, async ({ user, authorId, params, body, file }) => {
    if (!file) throw new Refusal('invalid');
    const { full: bytes } = await developPhoto(file);
    const vehicle = visibleVehicle(user, params.id);
    const { id = randomUUID(), stage, occurredAt: takenAt = now() } = body;
    const url = photoUrl(vehicle.id, id);
    if (photos.has(url)) return { photoUrls: vehicle.photoUrls };

    const photoUrls = [...vehicle.photoUrls, url];
    photos.set(url, { id, url, stage, takenBy: authorId, takenAt, vehicleId: vehicle.id, bytes });
    save({ vehicle: { ...vehicle, photoUrls }, events: [] });
    return { photoUrls };
  });

  serve(photoEndpoints.read, ({ user, params, res }) => {
    const url = photoUrl(visibleVehicle(user, params.id).id, params.photoId);
    res.type(photoEndpoints.read.media).send(found(photos.get(url)).bytes);
  });
}
