/** The app's process: one at a time, and none after a test. `launchApp` and `startServices` start theirs here. */
import { createAppServices } from '../src/services/appServices';
import { photoFiles } from '../src/services/storage/photoFiles';
import { backend } from './backend';
import { phone } from './phone';

let running;

/** As the system kills it: whatever was under way gets no further, and what it had stored by then stays. */
export async function killApp() {
  if (!running) return;
  const { app, close, wrap } = running;
  running = undefined;
  const left = { storage: new Map(phone.storage), keychain: new Map(phone.keychain) };
  const { isOffline } = backend;
  backend.isOffline = true;
  close();
  await wrap(async () => {
    for (const side of [app.shopper, app.maker.services]) side.getState()?.stop();
    backend.cutConnections();
    await backend.quiet();
  });
  backend.isOffline = isOffline;
  phone.forgetListeners();
  Object.assign(phone, left);
}

/** Over those that the phone has, as if chosen in an earlier run. */
function storePreferences(defaults, choice) {
  const key = 'device/preferences';
  const stored = phone.storage.get(key);
  if (stored && !choice) return;
  const data = { ...(stored ? JSON.parse(stored).data : { ...defaults, onboarded: true }), ...choice };
  phone.storage.set(key, JSON.stringify({ v: 1, data }));
}

/** `open` starts the app, and returns what closes it. */
export async function startProcess({ preferences, gateway, wrap = (work) => work() }, open) {
  await killApp();
  const app = createAppServices(gateway);
  storePreferences(app.preferences.getState(), preferences);
  running = { app, wrap, close: await open(app) };
  return {
    app,
    get shopper() {
      return app.shopper.getState();
    },
  };
}

afterEach(async () => {
  await killApp();
  // It remembers the files of a disk that the next test will not have.
  await photoFiles.wipe();
});
