import { phone } from '../phone';

const read = (key) => phone.storage.get(key) ?? null;

export const storageUsed = () => [...phone.storage].flat().join('').length;

function exceedsQuota(key, value) {
  const growth = value.length - (read(key)?.length ?? -key.length);
  return phone.storageQuota < Infinity && growth > 0 && storageUsed() + growth > phone.storageQuota;
}

async function multiSet(pairs) {
  if (phone.storageFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value] of pairs) {
    if (exceedsQuota(key, value)) throw new Error('QuotaExceededError');
    phone.storage.set(key, value);
  }
}

async function multiRemove(keys) {
  for (const key of keys) phone.storage.delete(key);
}

export default {
  getItem: async (key) => read(key),
  setItem: (key, value) => multiSet([[key, value]]),
  removeItem: (key) => multiRemove([key]),
  // The systems promise no order, so nothing may rely on that of writing.
  getAllKeys: async () => [...phone.storage.keys()].reverse(),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  multiSet,
  multiRemove,
  clear: async () => phone.storage.clear(),
};
