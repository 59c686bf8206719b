import { clear, createStore, del, delMany, entries, get, keys, set } from 'idb-keyval';
import type { OpenFolder } from './types';

interface StoredFile {
  content: string | ArrayBuffer;
  savedAt: number;
}

export const openFolder: OpenFolder = (folderName) => {
  const store = createStore(`keystand-${folderName}`, 'files');
  const read = async (name: string) => (await get<StoredFile>(name, store))?.content;
  const write = (name: string, content: StoredFile['content']) =>
    set(name, { content, savedAt: Date.now() }, store);

  async function photo(name: string) {
    const content = await read(name);
    return content === undefined ? undefined : new File([content], name, { type: 'image/jpeg' });
  }

  return {
    readText: async (name) => (await read(name))?.toString(),
    write,
    copyFrom: async (uri, name) => write(name, await (await fetch(uri)).arrayBuffer()),
    upload: photo,

    async link(name) {
      const file = await photo(name);
      if (!file) return undefined;
      const uri = URL.createObjectURL(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    remove: (name) => del(name, store),
    names: () => keys<string>(store),

    async keepNewest(count) {
      if (count === 0) return clear(store);
      const files = await entries<string, StoredFile>(store);
      const oldest = files.sort(([, a], [, b]) => b.savedAt - a.savedAt).slice(count);
      await delMany(
        oldest.map(([name]) => name),
        store,
      );
    },
  };
};
