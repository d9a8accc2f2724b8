import { Camera, type PermissionResponse, PermissionStatus } from 'expo-camera';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadDecoder } from './decoder';

/** `blocked` can only be undone in the system's settings; `broken` means that no decoder could be loaded. */
export type CameraAccess = 'checking' | 'unasked' | 'granted' | 'denied' | 'blocked' | 'broken';

export interface CameraPermission {
  access: StoreApi<CameraAccess>;
  check: () => Promise<void>;
  ask: () => Promise<void>;
}

function accessOf({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  // Android also says "never again" after a prompt that was only dismissed.
  return canAskAgain || Platform.OS === 'android' ? 'denied' : 'blocked';
}

export function createCameraPermission(): CameraPermission {
  const access = createStore<CameraAccess>(() => 'checking');

  async function settle(permission: Promise<PermissionResponse>): Promise<void> {
    const answer = await permission.then(accessOf, (): CameraAccess => 'unasked');
    const decoder = loadDecoder().then(
      (): CameraAccess => 'granted',
      (): CameraAccess => 'broken',
    );
    access.setState(answer === 'granted' ? await decoder : answer, true);
  }

  return {
    access,
    check: () => settle(Camera.getCameraPermissionsAsync()),
    ask: () => settle(Camera.requestCameraPermissionsAsync()),
  };
}
