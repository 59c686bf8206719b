import { photoEndpoints } from '@keystand/shared';
import { api } from '../api';
import { useSession } from '../session';
import { openFolder } from '../storage/folder';
import { dropPhoto, linkKeptPhoto } from './kept-photos';

export type PhotoSize = 'thumb' | 'full';

const caches = {
  thumb: { folder: openFolder('thumbnails', 'disposable'), kept: 1000, added: 0 },
  full: { folder: openFolder('viewed-photos', 'disposable'), kept: 50, added: 0 },
};
const downloads = new Map<string, Promise<void>>();

/** A photo's address is `/vehicles/<id>/photos/<id>`; a draft's is its id alone. */
function parse(url: string) {
  const parts = url.split('/');
  const photoId = parts.at(-1) ?? url;
  return { vehicleId: parts.at(-3), photoId, fileName: `${photoId}.jpg` };
}

/** Trimming reads the whole folder, so it is done once for each tenth of the limit that is added. */
async function trim(size: PhotoSize) {
  const cache = caches[size];
  if (cache.added++ % (cache.kept / 10) === 0) await cache.folder.keepNewest(cache.kept);
}

function download(url: string, size: PhotoSize) {
  const { vehicleId, photoId, fileName } = parse(url);
  if (!vehicleId) return undefined;
  const key = size + photoId;
  const running =
    downloads.get(key) ??
    api(photoEndpoints.read, { params: { id: vehicleId, photoId }, query: { size } })
      .then((bytes) => caches[size].folder.write(fileName, bytes as ArrayBuffer))
      .then(() => trim(size))
      .finally(() => downloads.delete(key));
  downloads.set(key, running);
  return running;
}

/** A photo from this phone if it is here, else from the server, else at the other size. */
export async function linkPhoto(url: string, size: PhotoSize) {
  const { photoId, fileName } = parse(url);
  const cached = (cachedSize: PhotoSize) => caches[cachedSize].folder.link(fileName);
  const local = (await cached(size)) ?? (await linkKeptPhoto(photoId));
  if (local) return local;
  await download(url, size)?.catch(() => undefined);
  return (await cached(size)) ?? cached(size === 'thumb' ? 'full' : 'thumb');
}

export async function cacheThumbnail(url: string) {
  const link = await caches.thumb.folder.link(parse(url).fileName);
  if (link) link.release();
  else await download(url, 'thumb');
}

/** Moves a photo that the server now has into the cache, so that it still shows with no signal. */
export async function cacheSentPhoto(id: string) {
  const kept = await linkKeptPhoto(id);
  if (!kept) return;
  if (useSession.getState().profile) {
    await caches.full.folder.copyFrom(kept.uri, parse(id).fileName).then(
      () => trim('full'),
      () => undefined,
    );
  }
  kept.release();
  await dropPhoto(id);
}

export const wipePhotoCache = () =>
  Promise.all(Object.values(caches).map(({ folder }) => folder.keepNewest(0)));
