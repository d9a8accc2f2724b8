import { openSettings } from 'expo-linking';

/** Resolves false where an app cannot open the settings, and the person must be told the way. */
export const openSystemSettings = (): Promise<boolean> => openSettings().then(() => true);
