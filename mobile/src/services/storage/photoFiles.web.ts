import AsyncStorage from '@react-native-async-storage/async-storage';

import { readBase64 } from '../device/readBase64';

const QUEUED = 'photos/queued/';
const fetched = new Set<string>();

/** A browser has no file system. A photo's URL never changes its content, so the HTTP cache keeps it. */
export const photoFiles = {
  uriOf: (photoUrl: string): string => photoUrl,

  async keepOnly(photoUrls: string[]): Promise<void> {
    for (const photoUrl of photoUrls.filter((url) => !fetched.has(url))) {
      try {
        await (await fetch(photoUrl, { cache: 'force-cache' })).blob();
        fetched.add(photoUrl);
      } catch {
        // Offline: the next refresh tries again.
        return;
      }
    }
  },

  async queue(name: string, uri: string): Promise<void> {
    await AsyncStorage.setItem(QUEUED + name, await readBase64(uri));
  },

  readQueued: async (name: string): Promise<string | undefined> =>
    (await AsyncStorage.getItem(QUEUED + name)) ?? undefined,

  dropQueued: (name: string): Promise<void> => AsyncStorage.removeItem(QUEUED + name),

  async wipe(): Promise<void> {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUEUED)));
  },
};
