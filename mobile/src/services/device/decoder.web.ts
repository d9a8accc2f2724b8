import { APP_PATH } from '@scanner/domain';

import { onceUntilSuccess } from '../../utils/tasks';

/** Left alone, expo-camera would fetch its decoder from a CDN, and fail silently without it. */
export const loadDecoder = onceUntilSuccess(async (): Promise<void> => {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  await prepareZXingModule({
    overrides: { locateFile: (file: string) => `${APP_PATH}/${file}` },
    fireImmediately: true,
  });
  Object.assign(globalThis, { BarcodeDetector });
});
