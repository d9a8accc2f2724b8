import * as SecureStore from 'expo-secure-store';

// The background check for recalls runs while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** A keychain that cannot be read rejects; only an absent secret is null. */
export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options),
  set: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, options),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options),
};
