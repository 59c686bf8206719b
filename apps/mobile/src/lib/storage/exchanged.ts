import { Directory, File, Paths } from 'expo-file-system';

/** Files to and from other apps. Exports, receipts, rosters and statements hold customers' details. */
const directory = () => new Directory(Paths.cache, 'exchanged');

/** A free place for one. Names come from sites and plates, which may hold characters that a path cannot. */
export function exchangedFile(name: string) {
  directory().create({ idempotent: true });
  const file = new File(directory(), name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-'));
  if (file.exists) file.delete();
  return file;
}

export function wipeExchangedFiles() {
  if (directory().exists) directory().delete();
}
