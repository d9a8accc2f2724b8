import { File, Paths } from 'expo-file-system';

import { phone } from '../phone';
import { askPermission, readPermission } from './permissions';

export const getCameraPermissionsAsync = () => readPermission('camera');
export const requestCameraPermissionsAsync = () => askPermission('camera');

export async function launchImageLibraryAsync() {
  if (phone.pickedPhoto === null) return { canceled: true, assets: null };
  const file = new File(Paths.cache, `${crypto.randomUUID()}.heic`);
  file.write(phone.pickedPhoto);
  return { canceled: false, assets: [{ uri: file.uri, ...phone.pickedPhotoSize }] };
}

export async function launchCameraAsync() {
  if (phone.permissions.camera !== 'granted') throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}
