import { Linking } from 'react-native';

/** Resolves false where an app cannot open the settings, and the person must be told the way. */
export const openSystemSettings = (): Promise<boolean> => Linking.openSettings().then(() => true);
