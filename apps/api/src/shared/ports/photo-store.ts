import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keeps JPEG files under keys that the server makes. */
export interface PhotoStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Removing a key that is not there succeeds. */
  remove(key: string): Promise<void>;
}

export const diskPhotoStore = (directory: string): PhotoStore => ({
  async put(key, jpeg) {
    const path = join(directory, key);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, jpeg, { flush: true });
  },
  get: (key) => readFile(join(directory, key)),
  remove: (key) => rm(join(directory, key), { force: true }),
});
