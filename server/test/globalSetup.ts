import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { adoptPglite } from '../src/database/embedded';

/** Starting PGlite from a migrated image is several times quicker than making a cluster for each file. */
export default async function makeDatabaseImage(project) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'scanner-image-'));
  const client = await PGlite.create();
  const database = await adoptPglite(client);
  const image = await client.dumpDataDir('none');
  await writeFile(join(folder, 'image.tar'), Buffer.from(await image.arrayBuffer()));
  await database.close();
  project.provide('databaseImage', join(folder, 'image.tar'));
  return () => rm(folder, { recursive: true });
}
