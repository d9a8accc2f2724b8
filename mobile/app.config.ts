// Expo compiles this file alone. tsx lets it import other TypeScript.
import 'tsx/cjs';

import { APP_LINK_PREFIXES, APP_NAME, APP_PATH, APP_SCHEME, LANGUAGES } from '@scanner/domain';
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import english from './locales/en.json';
import { withNativeSettings } from './plugins/withNativeSettings';
import { BRAND } from './scripts/brand';

const applicationId = process.env.APP_ID || 'example.productscanner';
const cameraPermission = english.ios.NSCameraUsageDescription;
const photosPermission = english.ios.NSPhotoLibraryUsageDescription;

/** Both systems verify universal links over https only. */
const server = process.env.EXPO_PUBLIC_API_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'product-scanner',
  scheme: APP_SCHEME,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND.night,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    // A restored copy would have the lists without the keys that open them.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND.night,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { favicon: './assets/favicon.png', lang: 'fr', output: 'single' },
  // The base would also end up in the asset paths of a phone build.
  experiments: process.env.WEB_BUILD ? { baseUrl: APP_PATH } : {},
  plugins: [
    'expo-background-task',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND.pink }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND.night }],
  ],
};

export default withNativeSettings(config);
