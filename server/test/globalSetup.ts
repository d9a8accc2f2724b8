import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { buildIfNeeded } from '../../scripts/builds.mjs';
import { adoptPglite } from '../src/database/embedded';

/** Starting PGlite from a migrated image is several times quicker than making a cluster for each file. */
async function makeDatabaseImage(project) {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-image-'));
  const client = await PGlite.create();
  const database = await adoptPglite(client);
  const image = await client.dumpDataDir('none');
  await writeFile(join(folder, 'image.tar'), Buffer.from(await image.arrayBuffer()));
  await database.close();
  project.provide('databaseImage', join(folder, 'image.tar'));
  return () => rm(folder, { recursive: true });
}

export default async function setUp(project) {
  // The importers' threads and child process run from their bundles.
  await buildIfNeeded(['server']);
  if (!process.env.TEST_DATABASE_URL) return makeDatabaseImage(project);
}
