import { EventEmitter } from 'node:events';

const newPhone = () => ({
  // What a test may set.
  /** 'undetermined', 'granted', 'denied', or 'blocked' when the system will not ask again. */
  permissions: { camera: 'granted', notifications: 'granted' },
  /** What the shopper answers when asked. */
  answers: { camera: 'granted', notifications: 'granted' },
  locale: 'en-GB',
  timeZone: 'Europe/Paris',
  /** 'wifi', 'cellular', or 'hotspot' for Wi-Fi from another phone. */
  networkType: 'wifi',
  launchUrl: null,
  /** The notification whose tap launched the app. */
  launchNotification: null,
  /** The bytes that the picker returns; null cancels. */
  pickedPhoto: 'a photo',
  pickedPhotoSize: { width: 3024, height: 4032 },
  pickedDocument: 'a spreadsheet',
  keychainLocked: false,
  storageFull: false,
  /** A browser's quota, in characters of keys and values. */
  storageQuota: Infinity,

  // What the app has done.
  storage: new Map(),
  keychain: new Map(),
  /** The props of the camera view while it runs. */
  camera: null,
  cameraMounts: 0,
  /** File names, such as 'classic.wav'. */
  sounds: [],
  haptics: [],
  notifications: [],
  notificationChannels: new Map(),
  clipboard: '',
  openedPages: [],
  settingsOpened: 0,
  sharedMessages: [],
  sharedFiles: [],
  keptAwake: new Set(),
  backgroundTasks: new Set(),
  crashReports: [],

  // Changed through the actions below.
  online: true,
  appState: 'active',
});

const events = new EventEmitter().setMaxListeners(0);

/**
 * The device under the app: every stand-in reads and writes this. It is new for each test, and outlives
 * `jest.resetModules()`, which therefore restarts the app. Call its actions inside `act`.
 */
export const phone = {
  ...newPhone(),
  /** Tasks are defined when a module loads, so they are kept from one test to the next. */
  taskBodies: new Map(),

  /** One frame in which the camera reads a code. */
  showBarcode(data, type = data.length === 8 ? 'ean8' : 'ean13', details = {}) {
    phone.showFrame([{ data, type, ...details }]);
  },

  /** One frame with several codes, in the order in which the decoder finds them. */
  showFrame: (codes) => events.emit('frame', codes),

  /** Changes what the system reports. Whether requests get through is msw's business. */
  setOnline(online) {
    phone.online = online;
    events.emit('network');
  },

  /** Native views hear of a return first, then come links and taps on notifications, then `AppState`. */
  startEnteringForeground: () => events.emit('lifecycle', 'active'),

  setAppState(appState) {
    events.emit('lifecycle', appState);
    phone.appState = appState;
    events.emit('appState:change', appState);
  },

  openLink: (url) => events.emit('link', { url }),

  tapNotification: (request = phone.notifications.at(-1)) => events.emit('notificationTap', request),

  runBackgroundTasks: () =>
    Promise.all(
      [...phone.backgroundTasks].map((name) => phone.taskBodies.get(name)({ data: {}, error: null })),
    ),

  /** What the death of the app's process does to the system's view of it. */
  forgetListeners: () => events.removeAllListeners(),

  // For the stand-ins and the set-up.
  subscribe(event, listener) {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  },

  reset: () => Object.assign(phone, newPhone()),
};
