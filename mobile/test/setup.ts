import { join } from 'node:path';

import * as fileSystem from 'expo-file-system';

import * as device from './phone';

// These two stay the same objects when a test restarts the app with jest.resetModules().
jest.doMock('./phone', () => device);
jest.doMock('expo-file-system', () => fileSystem);

const STAND_INS = {
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule': 'netInfo',
  '@sentry/react-native': 'sentry',
  'expo-audio': 'audio',
  'expo-background-task': 'backgroundTask',
  'expo-camera': 'camera',
  'expo-clipboard': 'clipboard',
  'expo-crypto': 'crypto',
  'expo-document-picker': 'documentPicker',
  'expo-haptics': 'haptics',
  'expo-image-manipulator': 'imageManipulator',
  'expo-image-picker': 'imagePicker',
  'expo-keep-awake': 'keepAwake',
  'expo-localization': 'localization',
  'expo-notifications': 'notifications',
  'expo-secure-store': 'secureStore',
  'expo-sharing': 'sharing',
  'expo-task-manager': 'taskManager',
  'expo-web-browser': 'webBrowser',
  'react-native/Libraries/AppState/AppState': 'appState',
  'react-native/Libraries/Linking/Linking': 'linking',
  'react-native/Libraries/Share/Share': 'share',
};

for (const [name, file] of Object.entries(STAND_INS)) jest.doMock(name, () => require(`./standIns/${file}`));

jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real FlashList runs, on a screen tall enough for 100 rows.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(8000),
    measureFirstChildLayout: box(8000),
    measureItemLayout: box(80),
  };
});

require('react-native-reanimated').setUpTests();

// expo-file-system brings its own disk in memory.
const disk = require(join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'));

beforeEach(() => {
  device.phone.reset();
  disk.__resetMockFileSystem();
});

// The app logs a bug that it survives, which must still fail the test.
const unexpectedErrors = [];
const logError = console.error;
console.error = (first, ...rest) =>
  first === 'Unexpected error:' ? unexpectedErrors.push(rest[0]) : logError(first, ...rest);
/** For a test that causes one on purpose. */
globalThis.takeUnexpectedErrors = () => unexpectedErrors.splice(0);

afterEach(() => {
  const [error] = globalThis.takeUnexpectedErrors();
  if (error) throw error;
});
