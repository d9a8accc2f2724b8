/** Phones that run the app's own list services, on a network where a test moves each request and reply by hand. */
import { setImmediate } from 'node:timers/promises';

import { vi } from 'vitest';

import { NetworkError } from '../../mobile/src/services/api/errors';
import { createLists } from '../../mobile/src/services/shopper/lists';
import { openKeyValueStore } from '../../mobile/src/services/storage/keyValueStore';
import { createOutbox } from '../../mobile/src/services/sync/outbox';

vi.mock('../../mobile/src/config/serverAddress', () => ({}));
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock('@react-native-async-storage/async-storage', () => {
  const disk = new Map();
  return {
    default: {
      getAllKeys: async () => [...disk.keys()],
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, value]) => disk.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    },
  };
});

/** `onArrival` gets the revision of each write as the server takes it. */
export async function newPhone(server, onArrival) {
  const shopper = await server.newShopper();
  const phone = { ...shopper, inFlight: [], problems: [] };
  const report = (problem) => phone.problems.push(problem);

  phone.restart = async () => {
    phone.outbox?.stop();
    // A request of the dead process can still reach the server, but nobody hears its reply.
    for (const request of phone.inFlight) request.resolve = request.reject = () => undefined;
    const call = (endpoint, input) =>
      new Promise((resolve, reject) => phone.inFlight.push({ endpoint, input, resolve, reject }));
    const storage = openKeyValueStore(shopper.id, report);
    phone.outbox = createOutbox(storage, report);
    phone.lists = createLists({ storage, outbox: phone.outbox, call }, async () => undefined);
    await phone.lists.load();
  };

  /** Cuts short any backoff, and lets the phone do all that it can without the network. */
  phone.settle = async () => {
    await setImmediate();
    phone.outbox.flush();
    await setImmediate();
  };

  /** Takes a request to the server, or its reply back to the phone. */
  phone.advance = async (index = 0) => {
    const request = phone.inFlight[index % phone.inFlight.length];
    if (!request) return;
    if (request.reply) {
      phone.inFlight.splice(phone.inFlight.indexOf(request), 1);
      return request.resolve(request.reply.body);
    }
    request.reply = await shopper.call(request.endpoint, request.input);
    if (request.reply.status >= 400) report(request.reply.body);
    onArrival(phone, (request.input.body ?? request.input.query).revision);
  };

  phone.cutLine = () => phone.inFlight.splice(0).forEach(({ reject }) => reject(new NetworkError('cut')));

  await phone.restart();
  return phone;
}
