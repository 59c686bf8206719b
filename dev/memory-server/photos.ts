import { randomUUID } from 'node:crypto';
import { photoEndpoints, photoUrl, Refusal } from '@keystand/shared';
import { developPhoto } from '../../apps/api/src/modules/photos/develop-photo';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

export function servePhotos(serve: Serve, { photos, visibleVehicle, staysAfter, save, now }: Memory) {
  serve(photoEndpoints.add, async ({ user, authorId, params, body, file }) => {
    if (!file) throw new Refusal('invalid');
    const { full: bytes } = await developPhoto(file);
    const vehicle = visibleVehicle(user, params.id);
    const { id = randomUUID(), stage, occurredAt: takenAt = now() } = body;
    for (const stay of [vehicle, ...staysAfter(vehicle)]) {
      const url = photoUrl(stay.id, id);
      if (photos.has(url)) continue;
      photos.set(url, { id, url, stage, takenBy: authorId, takenAt, vehicleId: stay.id, bytes });
      save({ vehicle: { ...stay, photoUrls: [...stay.photoUrls, url] }, events: [] });
    }
    return { photoUrls: visibleVehicle(user, params.id).photoUrls };
  });

  serve(photoEndpoints.read, ({ user, params, res }) => {
    const url = photoUrl(visibleVehicle(user, params.id).id, params.photoId);
    res.type(photoEndpoints.read.media).send(found(photos.get(url)).bytes);
  });
}
