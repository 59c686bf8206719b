import { ApiError, newId, serverNow } from '../api';
import { pruneDrafts } from '../drafts';
import type { LocalPhoto } from '../queue/entry';
import { openFolder } from '../storage/folder';

/** Photos that exist nowhere else yet: those of a draft or of a queued step. */
const folder = openFolder('photos', 'durable');
const fileName = (id: string) => `${id}.jpg`;

/** Copies a JPEG out of the camera's cache, which the system may empty. */
export async function keepPhoto(uri: string, id = newId()): Promise<LocalPhoto> {
  const photo = { id, takenAt: serverNow() };
  await folder.copyFrom(uri, fileName(photo.id)).catch(() => Promise.reject(new ApiError('storage_full')));
  return photo;
}

export const dropPhoto = (id: string) => folder.remove(fileName(id));
export const openPhoto = (id: string) => folder.upload(fileName(id));
export const linkKeptPhoto = (id: string) => folder.link(fileName(id));

/** The photos of drafts that still wait for their authors stay too. */
export async function dropPhotosExcept(queued: LocalPhoto[]) {
  const needed = new Set([...queued, ...(await pruneDrafts())].map(({ id }) => fileName(id)));
  const unneeded = (await folder.names()).filter((name) => !needed.has(name));
  await Promise.all(unneeded.map(folder.remove));
}
