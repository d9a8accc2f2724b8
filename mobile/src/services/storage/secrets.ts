import * as SecureStore from 'expo-secure-store';

import { ExpectedError } from '../../utils/errors';

// The background check for recalls runs while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** An iPhone's keychain refuses everything until the first unlock, and callers try again. */
function locked(cause: unknown): never {
  throw new ExpectedError('The keychain is not available.', { cause });
}

/** A keychain that cannot be read rejects; only an absent secret is null. */
export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options).catch(locked),
  set: (name: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(name, value, options).catch(locked),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options).catch(locked),
};
