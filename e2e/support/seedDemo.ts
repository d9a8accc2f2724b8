import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { spawnServer } from '../../scripts/serverProcess.mjs';
import { CLI } from './servers';

/** Runs the demo's first start once. Each journey then gets a copy of its folder. */
export default async function seedDemo() {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-seed-'));
  await (await spawnServer([CLI, 'demo'], { DATA_DIR: folder })).stop();
  process.env.SEEDED_DEMO = folder;
  return () => rm(folder, { recursive: true });
}
