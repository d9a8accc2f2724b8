import AsyncStorage from '@react-native-async-storage/async-storage';

const QUEUED = 'photos/queued/';
const fetched = new Set<string>();

/** A page has no files. Photos never change, so the browser's own cache keeps them. */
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
    const picture = await (await fetch(uri)).blob();
    const dataUrl = await new Promise<string>((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.readAsDataURL(picture);
    });
    await AsyncStorage.setItem(QUEUED + name, dataUrl.slice(dataUrl.indexOf(',') + 1));
  },

  readQueued: async (name: string): Promise<string | undefined> =>
    (await AsyncStorage.getItem(QUEUED + name)) ?? undefined,

  dropQueued: (name: string): Promise<void> => AsyncStorage.removeItem(QUEUED + name),

  async wipe(): Promise<void> {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUEUED)));
  },
};
