import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { testServer } from '../../test/server';
import { WEB_BUILD_DIR } from '../paths';

vi.mock('../paths', async (original) => ({
  ...(await original()),
  WEB_BUILD_DIR: mkdtempSync(join(tmpdir(), 'scanner-web-')),
}));

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const server = testServer();
const get = (url, headers) => server.app.inject({ url, headers });

beforeAll(async () => {
  await writeFile(join(WEB_BUILD_DIR, 'index.html'), 'the page');
  await writeFile(join(WEB_BUILD_DIR, SCRIPT), 'the script');
  await writeFile(join(WEB_BUILD_DIR, `${SCRIPT}.gz`), gzipSync('the script'));
});

afterAll(() => rm(WEB_BUILD_DIR, { recursive: true }));

test.each(['/app/', '/app/product/9521234000013', '/app/lists?from=a.b'])(
  '%s is the page, which is never kept',
  async (url) => {
    expect(await get(url)).toMatchObject({
      statusCode: 200,
      body: 'the page',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test('a file named by its content is kept for good, and compressed for those who accept it', async () => {
  const { headers, rawPayload } = await get(`/app/${SCRIPT}`, { 'accept-encoding': 'gzip' });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(gunzipSync(rawPayload).toString()).toBe('the script');
  expect((await get(`/app/${SCRIPT}`)).body).toBe('the script');
});

test("another release's script is a 404 that is not kept", async () => {
  expect(await get(`/app/index-${'0b'.repeat(16)}.js`)).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-cache' },
  });
});

test('the root leads to the app', async () => {
  expect((await get('/')).headers.location).toBe('/app/');
});
