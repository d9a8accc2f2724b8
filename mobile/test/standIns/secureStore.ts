import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function keychainFor(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (phone.keychainLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const getItemAsync = async (key) => keychainFor(key).get(key) ?? null;
export const setItemAsync = async (key, value) => void keychainFor(key).set(key, value);
export const deleteItemAsync = async (key) => void keychainFor(key).delete(key);
