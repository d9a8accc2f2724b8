import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { ExpectedError } from '../../utils/errors';
import type { FileStore } from './types';

// IndexedDB has its own quota, so these files never take the 5 MB of localStorage from the shopper's data.
const files = createStore('files', 'files');

async function pathsUnder(folder: string): Promise<string[]> {
  return (await keys<string>(files)).filter((path) => path.startsWith(`${folder}/`));
}

export const fileStore: FileStore = {
  readText: (path) => get<string>(path, files),

  write: (path, content) =>
    set(path, content, files).catch((cause: unknown) => {
      throw new ExpectedError('The file could not be saved.', { cause });
    }),

  async list(folder) {
    const names = (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  },

  remove: (path) => del(path, files),
  removeFolder: async (folder) => delMany(await pathsUnder(folder), files),
};
