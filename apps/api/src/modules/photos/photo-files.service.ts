import { Refusal } from '@keystand/shared';
import { PhotoEntity, photoKeys } from '../../database/entities/photos.entity';
import type { Context } from '../../shared/context';
import { closeUpload, findAbandonedUploads, type OpenUpload, openUploads } from './open-uploads.repository';

// An upload is noted in the database before its files are stored, and only noted files are ever cleared away.
// Clearing whatever no row names would wipe the store of a server that was pointed at an old or empty database.

type Size = 'full' | 'thumb';

const storeFailed =
  ({ log }: Context) =>
  (error: unknown): never => {
    log.error({ err: error }, 'The photo store failed');
    throw new Refusal('photos_unavailable');
  };

export const readFile = (context: Context, fileId: string, size: Size) =>
  context.photos.get(photoKeys(fileId)[size]).catch(storeFailed(context));

export const removeFiles = ({ photos }: Context, fileId: string) =>
  Promise.all(Object.values(photoKeys(fileId)).map((key) => photos.remove(key)));

export async function storeFiles(
  context: Context,
  upload: OpenUpload,
  { full, thumb }: Record<Size, Buffer>,
) {
  const { db, photos } = context;
  const keys = photoKeys(upload.fileId);
  await openUploads(db.manager, [upload]);
  const writes = await Promise.allSettled([photos.put(keys.full, full), photos.put(keys.thumb, thumb)]);
  const failed = writes.find((write) => write.status === 'rejected');
  if (!failed) return upload;
  // The upload stays open, since this may fail too, and a write that timed out may yet land.
  removeFiles(context, upload.fileId).catch(() => undefined);
  return storeFailed(context)(failed.reason);
}

/** For an upload that can no longer be saved: its files stay only if it was. */
export async function settleUpload(context: Context, { fileId, vehicleId }: OpenUpload) {
  const { manager } = context.db;
  if (!(await manager.existsBy(PhotoEntity, { vehicleId, fileId }))) await removeFiles(context, fileId);
  await closeUpload(manager, fileId);
}

export async function clearAbandonedUploads(context: Context) {
  for (const upload of await findAbandonedUploads(context.db.manager)) await settleUpload(context, upload);
}
