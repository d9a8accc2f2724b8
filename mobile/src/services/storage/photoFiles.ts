import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { SERVER_URL } from '../../config/serverAddress';

// Documents, because the system empties caches.
const folder = (name: 'listed' | 'queued'): Directory => new Directory(Paths.document, 'photos', name);
const fileName = (photoUrl: string): string => photoUrl.split('/').slice(-2).join('-');

function ready(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const photoFiles = {
  uriOf(photoUrl: string): string {
    const file = new File(folder('listed'), fileName(photoUrl));
    return file.exists ? file.uri : SERVER_URL + photoUrl;
  },

  /** Keeps exactly these photos as files, so that a list has its pictures in a shop with no signal. */
  async keepOnly(photoUrls: string[]): Promise<void> {
    const directory = ready(folder('listed'));
    const missing = new Map(photoUrls.map((photoUrl) => [fileName(photoUrl), photoUrl]));
    for (const file of directory.list()) if (!missing.delete(file.name)) file.delete();

    for (const [name, photoUrl] of missing) {
      try {
        // Android writes as it downloads, so a broken download must not have the final name.
        const partial = new File(directory, `${name}.part`);
        await File.downloadFileAsync(SERVER_URL + photoUrl, partial, { idempotent: true });
        partial.rename(name);
      } catch {
        // The next refresh tries this one again.
      }
    }
  },

  async queue(name: string, uri: string): Promise<void> {
    await new File(uri).copy(new File(ready(folder('queued')), name));
  },

  readQueued(name: string): Promise<string | undefined> {
    const file = new File(folder('queued'), name);
    return file.exists ? file.base64() : Promise.resolve(undefined);
  },

  dropQueued(name: string): Promise<void> {
    const file = new File(folder('queued'), name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },

  async wipe(): Promise<void> {
    const photos = new Directory(Paths.document, 'photos');
    if (photos.exists) photos.delete();
    await Image.clearDiskCache();
  },
};
