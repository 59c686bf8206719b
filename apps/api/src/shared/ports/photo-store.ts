import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { blameSetting, type Settings } from '../../config/settings';

/** Keeps JPEG files under keys that the server makes. */
export interface PhotoStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Removing a key that is not there succeeds. */
  remove(key: string): Promise<void>;
}

async function openDirectory(directory: string): Promise<PhotoStore> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
  return {
    async put(key, jpeg) {
      const path = join(directory, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, jpeg, { flush: true });
    },
    get: (key) => readFile(join(directory, key)),
    remove: (key) => rm(join(directory, key), { force: true }),
  };
}

export async function openPhotoStore(settings: Settings) {
  if ('PHOTO_DIR' in settings) return openDirectory(settings.PHOTO_DIR).catch(blameSetting('PHOTO_DIR'));
  // The S3 client is large, so only a server that uses it loads it.
  const { openBucket } = await import('./s3-photo-store');
  return openBucket(settings).catch(blameSetting('S3_BUCKET, with its endpoint and keys,'));
}
