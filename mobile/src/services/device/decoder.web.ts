import { APP_PATH } from '@scanner/domain';
import type { BarcodeDetector, BarcodeFormat } from 'barcode-detector/ponyfill';

import type { CameraFeedProps, Point } from '../../types/camera';
import type { Unsubscribe } from '../../utils/emitter';
import { afterNextFrame, inBackground, onceUntilSuccess, sleep } from '../../utils/tasks';

const FRAME_GAP_MS = 250;
const STARTING_GAP_MS = 30;
/** Retail codes get a pass of their own, so that looking for GS1 codes never delays their beep. */
const PASSES: BarcodeFormat[][] = [
  ['ean_13', 'ean_8', 'upc_a', 'upc_e'],
  ['data_matrix', 'code_128', 'qr_code'],
];
const CAMERA_TYPES: Partial<Record<BarcodeFormat, string>> = {
  ean_13: 'ean13',
  ean_8: 'ean8',
  data_matrix: 'datamatrix',
  code_128: 'code128',
  qr_code: 'qr',
};

/** Left alone, the library would fetch its WebAssembly from a CDN. */
export const loadDecoder = onceUntilSuccess(async (): Promise<BarcodeDetector[]> => {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  await prepareZXingModule({
    overrides: { locateFile: (file: string) => `${APP_PATH}/${file}` },
    fireImmediately: true,
  });
  return PASSES.map((formats) => new BarcodeDetector({ formats }));
});

/** The video covers its element, and is cut off evenly on two sides. */
function onScreen({ x, y }: Point, frame: ImageData, screen: DOMRect): Point {
  const scale = Math.max(screen.width / frame.width, screen.height / frame.height);
  return {
    x: screen.width / 2 + (x - frame.width / 2) * scale,
    y: screen.height / 2 + (y - frame.height / 2) * scale,
  };
}

export function decodeVideo(
  video: HTMLVideoElement,
  { onReady, onRead }: Pick<CameraFeedProps, 'onReady' | 'onRead'>,
): Unsubscribe {
  const canvas = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  let isStopped = false;

  function takeFrame(): ImageData | null {
    const { videoWidth: width, videoHeight: height, readyState } = video;
    if (!canvas || width === 0 || readyState < video.HAVE_CURRENT_DATA) return null;
    Object.assign(canvas.canvas, { width, height });
    canvas.drawImage(video, 0, 0);
    return canvas.getImageData(0, 0, width, height);
  }

  async function decode(frame: ImageData): Promise<void> {
    const screen = video.getBoundingClientRect();
    for (const [pass, detector] of (await loadDecoder()).entries()) {
      const codes = await detector.detect(frame);
      if (pass === 0 && !isStopped) onReady(0);
      for (const { rawValue, format, cornerPoints } of codes) {
        const corners = cornerPoints.map((point) => onScreen(point, frame, screen));
        onRead({ text: rawValue, type: CAMERA_TYPES[format] ?? format, corners });
      }
      // The next pass would hold up the first frame of this code's sheet.
      if (codes.length > 0) await afterNextFrame();
    }
  }

  async function run(): Promise<void> {
    while (!isStopped) {
      const frame = takeFrame();
      if (frame) await decode(frame);
      await sleep(frame ? FRAME_GAP_MS : STARTING_GAP_MS);
    }
  }

  inBackground(run());
  return () => {
    isStopped = true;
  };
}
