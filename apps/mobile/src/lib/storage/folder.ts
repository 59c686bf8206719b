import { Directory, File, Paths } from 'expo-file-system';
import type { OpenFolder } from './types';

export const openFolder: OpenFolder = (folderName, kind) => {
  const directory = () => new Directory(kind === 'durable' ? Paths.document : Paths.cache, folderName);

  const list = () => (directory().exists ? directory().list() : []);

  function existing(name: string) {
    const file = new File(directory(), name);
    return file.exists ? file : undefined;
  }

  function destination(name: string) {
    directory().create({ idempotent: true, intermediates: true });
    return new File(directory(), name);
  }

  return {
    readText: async (name) => existing(name)?.text(),

    async write(name, content) {
      // Written beside its place and moved in, so that a killed app leaves no half of a file.
      const draft = destination(`${name}.part`);
      draft.create({ overwrite: true });
      draft.write(typeof content === 'string' ? content : new Uint8Array(content));
      draft.moveSync(destination(name), { overwrite: true });
    },

    copyFrom: async (uri, name) => new File(uri).copy(destination(name), { overwrite: true }),

    async link(name) {
      const file = existing(name);
      return file && { uri: file.uri, release() {} };
    },

    async upload(name) {
      const file = existing(name);
      return file && { uri: file.uri, name, type: 'image/jpeg' };
    },

    remove: async (name) => existing(name)?.delete(),
    names: async () => list().map(({ name }) => name),

    async keepNewest(count) {
      const files = list();
      if (files.length <= count) return;
      files
        .map((file) => ({ file, savedAt: file.info().modificationTime ?? 0 }))
        .sort((a, b) => b.savedAt - a.savedAt)
        .slice(count)
        .forEach(({ file }) => file.delete());
    },
  };
};
