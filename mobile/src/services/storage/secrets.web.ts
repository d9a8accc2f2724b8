import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeMakingRoom } from './storageFull';

/** A browser has no keychain. Its local storage is at least never sent anywhere, unlike a cookie. */
export const secrets = {
  get: (name: string): Promise<string | null> => AsyncStorage.getItem(`secret/${name}`),
  set: (name: string, value: string): Promise<void> =>
    writeMakingRoom(() => AsyncStorage.setItem(`secret/${name}`, value)),
  remove: (name: string): Promise<void> => AsyncStorage.removeItem(`secret/${name}`),
};
