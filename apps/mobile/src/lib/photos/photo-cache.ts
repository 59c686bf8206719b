import { photoEndpoints, serial } from '@keystand/shared';
import { api } from '../api';
import { useSession } from '../session';
import { openFolder } from '../storage/folder';
import { dropPhoto, keepPhoto, linkKeptPhoto } from './kept-photos';

export type PhotoSize = 'thumb' | 'full';

const caches = {
  thumb: { folder: openFolder('thumbnails', 'disposable'), kept: 1000, added: 0, inTurn: serial() },
  full: { folder: openFolder('viewed-photos', 'disposable'), kept: 50, added: 0, inTurn: serial() },
};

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

/** Photos of a size come one at a time, which leaves a weak signal room for a move. */
const download = (url: string, size: PhotoSize, signal?: AbortSignal) =>
  caches[size].inTurn(async () => {
    const { folder } = caches[size];
    const { vehicleId, photoId, fileName } = parse(url);
    if (!vehicleId || signal?.aborted) return;
    const cached = await folder.link(fileName);
    if (cached) return cached.release();
    const bytes = await api(photoEndpoints.read, { params: { id: vehicleId, photoId }, query: { size } });
    await folder.write(fileName, bytes as ArrayBuffer);
    await trim(size);
  });

/** A photo from this phone if it is here, else from the server, else at the other size. `signal` gives up its turn. */
export async function linkPhoto(url: string, size: PhotoSize, signal?: AbortSignal) {
  const { photoId, fileName } = parse(url);
  const cached = (cachedSize: PhotoSize) => caches[cachedSize].folder.link(fileName);
  const local = (await cached(size)) ?? (await linkKeptPhoto(photoId));
  if (local) return local;
  await download(url, size, signal).catch(() => undefined);
  return (await cached(size)) ?? cached(size === 'thumb' ? 'full' : 'thumb');
}

export const cacheThumbnail = (url: string) => download(url, 'thumb');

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

/** Keeps the best cached copy of a photo that the server has lost, and says whether there was one. */
export async function recoverPhoto(id: string) {
  const link = await linkPhoto(id, 'full');
  if (!link) return false;
  const kept = await linkKeptPhoto(id);
  if (!kept) await keepPhoto(link.uri, id);
  [link, kept].forEach((open) => open?.release());
  return true;
}

export async function dropCachedPhotos(ids: string[]) {
  const unwanted = new Set(ids.map((id) => parse(id).fileName));
  for (const { folder } of Object.values(caches))
    await Promise.all((await folder.names()).filter((name) => unwanted.has(name)).map(folder.remove));
}

export const wipePhotoCache = () =>
  Promise.all(Object.values(caches).map(({ folder }) => folder.keepNewest(0)));
