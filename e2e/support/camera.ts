import { constants, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { barcodeSvg } from '../../server/src/demo/barcodeSvg';

const SIDE = 1280;
const BACKGROUND = '#8a8a8a';

function picture(subject) {
  if (!subject) return sharp({ create: { width: SIDE, height: SIDE, channels: 3, background: BACKGROUND } });
  if (!/^\d+$/.test(subject)) return sharp(subject).rotate();
  const label = barcodeSvg(subject).replace('<svg', '<svg x="32%" width="36%" height="100%"');
  const paper = '<rect x="30%" y="39%" width="40%" height="22%" rx="20" fill="#fff"/>';
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${paper}${label}</svg>`;
  return sharp(Buffer.from(scene));
}

/**
 * Writes a one-frame grey video of a barcode, a photo file, or nothing. Chromium reads the file again for
 * each frame, so writing over it in place changes what a running camera sees.
 */
export async function writeCameraVideo(file, subject) {
  const light = await picture(subject)
    .flatten({ background: BACKGROUND })
    .resize(SIDE, SIDE, { fit: 'contain', background: BACKGROUND })
    .greyscale()
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const noColour = Buffer.alloc(light.length / 2, 128);
  await writeFile(file, Buffer.concat([header, light, noColour]), {
    flag: constants.O_WRONLY | constants.O_CREAT,
  });
}
