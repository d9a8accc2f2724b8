import bwip from 'bwip-js';
import sharp from 'sharp';

const SIDE = 1280;

/** A picture for the camera of several codes, each [bwip-js's name, text, x, y], placed from the middle. */
export async function drawCodes(...codes) {
  const labels = codes.map(async ([bcid, text, x = 0, y = 0]) => {
    const size = /matrix|qr/.test(bcid) ? { scale: 3 } : { scale: 2, height: 12 };
    const input = await bwip.toBuffer({ bcid, text, ...size, padding: 12, backgroundcolor: 'ffffff' });
    const { width, height } = await sharp(input).metadata();
    return { input, left: Math.round((SIDE - width) / 2 + x), top: Math.round((SIDE - height) / 2 + y) };
  });
  return sharp({ create: { width: SIDE, height: SIDE, channels: 3, background: '#8a8a8a' } })
    .composite(await Promise.all(labels))
    .png()
    .toBuffer();
}
