/** The app's process: one at a time, and none after a test. `launchApp` and `startServices` start theirs here. */
import { backend } from './backend';
import { phone } from './phone';

let stopRunning;

/** As the system kills it: whatever was under way gets no further, and what it had stored by then stays. */
export async function killApp() {
  const stop = stopRunning;
  if (!stop) return;
  stopRunning = undefined;
  const left = { storage: new Map(phone.storage), keychain: new Map(phone.keychain) };
  const { isOffline } = backend;
  backend.isOffline = true;
  await stop(async () => {
    backend.cutConnections();
    await backend.quiet();
  });
  backend.isOffline = isOffline;
  phone.forgetListeners();
  Object.assign(phone, left);
}

/** `stop` ends the app's timers, then awaits its argument, which lets the work under way run out. */
export function onKill(stop) {
  stopRunning = stop;
}

/** Stores preferences over those that the phone has, as if chosen in an earlier run. */
export function storePreferences(defaults, choice) {
  const key = 'device/preferences';
  const stored = phone.storage.has(key) ? JSON.parse(phone.storage.get(key)).data : undefined;
  if (stored && !choice) return;
  const data = { ...(stored ?? { ...defaults, onboarded: true }), ...choice };
  phone.storage.set(key, JSON.stringify({ v: 1, data }));
}

afterEach(killApp);
