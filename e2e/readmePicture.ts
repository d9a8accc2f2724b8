// Draws docs/screens.png from the demo: npx tsx e2e/readmePicture.ts
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { inRoot } from '../scripts/workspace.mjs';
import { startPhone } from './support/phone';
import seedDemo from './support/seedDemo';
import { startDemo } from './support/servers';
import { button, fillList, SAMPLE_LIST, SAMPLES, shown, start, tab, typeCode } from './support/shopper';

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];
const HAM = '9521234000341';

const folder = await mkdtemp(join(tmpdir(), 'scanner-picture-'));
const removeSeed = await seedDemo();
const server = await startDemo(folder);
const { page, showToCamera, close } = await startPhone(server.url, join(folder, 'camera.y4m'));
const shots = [];

async function shoot(text) {
  await shown(page, text).first().waitFor();
  await page.waitForTimeout(1000);
  shots.push(await page.screenshot());
}

await start(page);
await showToCamera(SAMPLES.honey);
await button(page, 'Scan another product').click();
await shoot('Miel de châtaignier');
await showToCamera();
await page.goto('/app/avoid');
await page.getByRole('checkbox', { name: 'Celery' }).click();
await button(page, 'Back').click();
await typeCode(page, HAM);
await shoot('You avoid celery');
await page.goto(`/app/product/${SAMPLES.biscuits}?lot=L42A`);
await shoot('This pack’s lot is recalled');
await fillList(server, page, 'repurchase', SAMPLE_LIST);
await page.goto('/app/settings');
await page.getByRole('radio', { name: 'Light' }).click();
await tab(page, 'Lists').click();
await shoot('Bananes');
await Promise.all([close(), server.close()]);
await Promise.all([removeSeed(), rm(folder, { recursive: true })]);

const corners = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="32"/></svg>`,
);
const phones = await Promise.all(
  shots.map((shot) =>
    sharp(shot)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
  ),
);
await sharp({
  create: {
    width: phones.length * (WIDTH + GAP) + GAP,
    height: HEIGHT + 2 * GAP,
    channels: 3,
    background: '#d9d2e3',
  },
})
  .composite(phones.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
  .png({ palette: true })
  .toFile(inRoot('docs/screens.png'));
