import { api } from '@scanner/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { byCause, folderOf, jsonLines, operatorOf, picture } from '../../../test/catalogue';
import { scanOf } from '../../../test/fixtures';
import { A, B, C, testServer } from '../../../test/server';
import { photos } from '../../products/tables';
import { importPhotos } from './importPhotos';
import { wantedPhotos } from './wanted';

const server = testServer();
const { loadProducts, sheetOf } = operatorOf(server);

const RECORDS = jsonLines(
  {
    code: A,
    product_name: 'A',
    images: { selected: { front: { de: { imgid: 1 }, fr: { imgid: '3', generation: { angle: -270 } } } } },
  },
  { code: B, product_name: 'B', unique_scans_n: 9, images: { front_en: { imgid: 2, angle: null } } },
  {
    code: '95212340',
    product_name: 'D',
    unique_scans_n: 80,
    image_front_url: 'https://a.example/front_fr.7.400.jpg',
  },
  { code: C, product_name: 'C', images: { front_fr: { imgid: '../1' } } },
);

const fetchPicture = async (url) => sharp((await server.app.inject(url)).rawPayload);
const sizeAt = async (url) =>
  (await fetchPicture(url)).metadata().then(({ width, height }) => [width, height]);

test("wanted photos come in the order of shoppers' own interest, then of popularity", async () => {
  await loadProducts(RECORDS);
  await (await server.newShopper()).call(api.addScan, { body: scanOf(A, server.now) });
  expect(await wantedPhotos(server.db, {})).toEqual([
    '952/123/400/0013/3.400.jpg',
    '000/009/521/2340/front_fr.7.400.jpg',
    '952/123/400/0020/2.400.jpg',
  ]);
  expect(await wantedPhotos(server.db, { limit: 1 })).toHaveLength(1);
  expect(await wantedPhotos(server.db, { kind: 'beauty' })).toEqual([]);
});

test('a download is turned upright and credited, and a second run resumes it', async () => {
  await loadProducts(RECORDS);
  const whiteOnLeft = await picture('black', 200, 300)
    .extend({ left: 200, background: 'white' })
    .jpeg()
    .toBuffer();
  const download = {
    'data/952/123/400/0013/1.400.jpg': 'the back',
    'data/952/123/400/0013/3.400.jpg': whiteOnLeft,
  };
  expect(await importPhotos(server.db, await folderOf(download))).toEqual({
    stored: 1,
    unchanged: 0,
    skipped: [],
  });

  const { photoUrl, thumbnailUrl, photoCredit } = await sheetOf(A);
  expect([photoCredit, await sizeAt(photoUrl), await sizeAt(thumbnailUrl)]).toEqual([
    'openFoodFacts',
    [300, 400],
    [150, 200],
  ]);
  const [topLeft] = await (await fetchPicture(photoUrl)).raw().toBuffer();
  expect(topLeft).toBe(255);

  const rest = Object.fromEntries((await wantedPhotos(server.db, {})).map((path) => [path, whiteOnLeft]));
  const report = await importPhotos(
    server.db,
    await folderOf({ ...download, ...rest, '952/123/400/0037/1.jpg': whiteOnLeft }),
  );
  expect(report).toMatchObject({ stored: 2, unchanged: 1, skipped: [{ places: ['952/123/400/0037'] }] });
  expect(await wantedPhotos(server.db, {})).toEqual([]);
});

test("open data's photo never replaces one's own, which is not credited to it", async () => {
  await loadProducts(RECORDS);
  const jpeg = await picture().jpeg().toBuffer();
  const named = await folderOf({ [`${B}.jpg`]: jpeg });
  await importPhotos(server.db, named);
  expect((await sheetOf(B)).photoCredit).toBe('openFoodFacts');
  await importPhotos(server.db, named, { own: true });
  const report = await importPhotos(server.db, await folderOf({ '952/123/400/0020/2.400.jpg': jpeg }));
  expect(byCause(report.skipped)).toEqual({ "the product keeps its maker's photo": ['952/123/400/0020'] });
  expect((await sheetOf(B)).photoCredit).toBeNull();
});

test('a photo stored without a thumbnail gains one when it is asked for', async () => {
  const folder = await folderOf({ [`${A}.png`]: await picture('teal', 800, 400).png().toBuffer() });
  const report = await loadProducts(`ean;nom\n${A};Miel`, { photos: folder });
  expect(report.coverage.photo).toBe(1);
  await server.db.update(photos).set({ thumbnail: null });
  expect(await sizeAt((await sheetOf(A)).thumbnailUrl)).toEqual([200, 100]);
  expect(await server.db.select().from(photos)).toMatchObject([{ thumbnail: expect.any(Buffer) }]);
});
