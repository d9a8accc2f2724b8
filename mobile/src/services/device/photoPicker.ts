import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const LONG_SIDE = 1200;

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'denied' };

/** A small upright picture. Re-encoding it drops the original's metadata, including its GPS position. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { kind: 'denied' };
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { kind: 'cancelled' };

  const editor = ImageManipulator.manipulate(asset.uri);
  const longSide = Math.max(asset.width, asset.height);
  // The size is 0 when the system does not know it.
  if (longSide === 0 || longSide > LONG_SIDE) {
    editor.resize(asset.width > asset.height ? { width: LONG_SIDE } : { height: LONG_SIDE });
  }
  // A JPEG would turn what is transparent black. The server lays it on white.
  const format = asset.mimeType === 'image/png' ? SaveFormat.WEBP : SaveFormat.JPEG;
  const image = await editor.renderAsync();
  return { kind: 'picked', uri: (await image.saveAsync({ format, compress: 0.8 })).uri };
}
