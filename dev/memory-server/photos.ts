import { randomUUID } from 'node:crypto';
import { photoEndpoints, photoUrl } from '@keystand/shared';
import { developPhoto } from '../../apps/api/src/modules/photos/develop-photo';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

export function servePhotos(serve: Serve, memory: Memory) {
  const { photos, vehicles, events, visibleVehicle, save, now } = memory;

  serve(photoEndpoints.add, async ({ user, authorId, params, body, file }) => {
    const { full: bytes } = await developPhoto(file);
    const hasDriven = events.some(
      ({ vehicleId, driverId }) => vehicleId === params.id && driverId === user.id,
    );
    const vehicle = hasDriven ? found(vehicles.get(params.id)) : visibleVehicle(user, params.id);
    const { id = randomUUID(), stage, occurredAt: takenAt = now() } = body;
    const url = photoUrl(vehicle.id, id);
    if (!photos.has(url)) {
      photos.set(url, { id, url, stage, takenBy: authorId, takenAt, vehicleId: vehicle.id, bytes });
      save({ vehicle: { ...vehicle, photoUrls: [...vehicle.photoUrls, url] }, events: [] });
    }
    return { photoUrls: found(vehicles.get(vehicle.id)).photoUrls };
  });

  serve(photoEndpoints.read, ({ user, params, res }) => {
    const url = photoUrl(visibleVehicle(user, params.id).id, params.photoId);
    res.type(photoEndpoints.read.media).send(found(photos.get(url)).bytes);
  });
}
