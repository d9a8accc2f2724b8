import { Directory, File, Paths } from 'expo-file-system';

import { ExpectedError } from '../../utils/errors';
import type { FileStore } from './types';

// In the documents folder, because the system can empty the cache folder at any time.
const fileAt = (path: string): File => new File(Paths.document, 'files', path);
const folderAt = (path: string): Directory => new Directory(Paths.document, 'files', path);

function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const fileStore: FileStore = {
  async readText(path) {
    const file = fileAt(path);
    if (!file.exists) return undefined;
    // iOS rejects a damaged file that is no longer valid text. Callers find damage themselves, and repair it.
    return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
  },

  write(path, content) {
    try {
      const partial = fileAt(`${path}.part`);
      partial.parentDirectory.create({ intermediates: true, idempotent: true });
      partial.write(content);
      partial.moveSync(fileAt(path), { overwrite: true });
      return Promise.resolve();
    } catch (cause) {
      return Promise.reject(new ExpectedError('The file could not be saved.', { cause }));
    }
  },

  list(path) {
    const folder = folderAt(path);
    return Promise.resolve(folder.exists ? folder.list().map((entry) => entry.name) : []);
  },

  remove: (path) => remove(fileAt(path)),
  removeFolder: (path) => remove(folderAt(path)),
};
