import sharp from 'sharp';
import { expect, test } from 'vitest';

import { picture } from '../../test/catalogue';
import { encodeUpload } from './uploadEncoding';

test('a large photo comes back small and upright, and a cut one is refused', async () => {
  const portrait = await picture('teal', 3000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await sharp(await encodeUpload(portrait)).metadata();
  expect([width, height, exif]).toEqual([600, 900, undefined]);
  await expect(encodeUpload(portrait.subarray(0, portrait.length / 2))).rejects.toThrow('cut short');
});

test.each([
  ['unpacks to more than 100 MB', () => picture('teal', 7000, 7000).png({ progressive: true })],
  ['a side of more than 10000 pixels', () => picture('teal', 1_000_000, 2).png()],
])('a small file is refused before it is decoded: %s', async (reason, make) => {
  await expect(encodeUpload(await make().toBuffer())).rejects.toThrow(reason);
});
