import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

const STORAGE_MEGABYTES = 200;

/** AsyncStorage stops at 6 MB on Android, which saved sheets and history outgrow. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MEGABYTES),
    );
    return mod;
  });

/** expo-image-picker needs this permission to take a photo, but only up to Android 9. */
const withOldAndroidPhotos: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(permission, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });

/** Notifications are all local, but expo-notifications always asks for Apple's push service. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** What the app's config has no field for. */
export function withNativeSettings(config: ExpoConfig): ExpoConfig {
  return withoutRemotePush(withOldAndroidPhotos(withRoomyStorage(config)));
}
