import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { api } from '@scanner/domain';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

import { importProducts } from '../src/catalogue/importProducts';
import { importMakers } from '../src/makers/enrolment';

/** A folder that holds these files until the test ends. */
export async function folderOf(files = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await (content === null ? mkdir(join(folder, name)) : writeFile(join(folder, name), content));
  }
  return folder;
}

export const fileOf = async (content) => join(await folderOf({ file: content }), 'file');

export const jsonLines = (...records) => records.map((record) => `${JSON.stringify(record)}\n`).join('');

export const picture = (background = 'teal', width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background } });

/** A report's problems as `{ cause: places }`. */
export const byCause = (problems) => Object.fromEntries(problems.map(({ cause, places }) => [cause, places]));

/** What an operator does with files, and what a shopper then sees. */
export function operatorOf(server) {
  return {
    loadProducts: async (content, options) => importProducts(server.database, await fileOf(content), options),
    loadMakers: async (content) => importMakers(server.database, await fileOf(content)),
    sheetOf: async (barcode) => (await server.call(api.getSheet, { params: { barcode } })).body,
  };
}
