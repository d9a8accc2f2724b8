import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { SERVER_URL } from '../../config/serverAddress';

// In the documents folder, because the system can empty the cache folder at any time.
const folder = (name: 'listed' | 'queued'): Directory => new Directory(Paths.document, 'photos', name);
const fileName = (photoUrl: string): string => photoUrl.split('/').slice(-2).join('-');

function ready(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** The listed photos' URIs by file name. Cached, because rows ask while rendering and disk reads are synchronous. */
let kept: Map<string, string> | undefined;

function readKept(): Map<string, string> {
  const directory = folder('listed');
  return new Map(directory.exists ? directory.list().map((file) => [file.name, file.uri]) : []);
}

export const photoFiles = {
  uriOf(photoUrl: string): string {
    // A maker's preview shows a photo that has not been sent yet.
    if (!photoUrl.startsWith('/')) return photoUrl;
    return (kept ??= readKept()).get(fileName(photoUrl)) ?? SERVER_URL + photoUrl;
  },

  /** Keeps exactly these photos as files, so that a list has its pictures in a shop with no signal. */
  async keepOnly(photoUrls: string[]): Promise<void> {
    const files = (kept ??= readKept());
    const missing = new Map(photoUrls.map((photoUrl) => [fileName(photoUrl), photoUrl]));
    for (const [name, uri] of files) {
      if (missing.delete(name)) continue;
      files.delete(name);
      new File(uri).delete();
    }

    for (const [name, photoUrl] of missing) {
      // Wiped meanwhile.
      if (files !== kept) return;
      try {
        // Android writes as it downloads, so a broken download must not have the final name.
        const partial = new File(ready(folder('listed')), `${name}.part`);
        await File.downloadFileAsync(SERVER_URL + photoUrl, partial, { idempotent: true });
        partial.rename(name);
        files.set(name, partial.uri);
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
    kept = undefined;
    const photos = new Directory(Paths.document, 'photos');
    if (photos.exists) photos.delete();
    await Image.clearDiskCache();
  },
};
