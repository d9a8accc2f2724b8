import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './freePort.mjs';

const execute = promisify(execFile);

/** Debian and Ubuntu keep the server's programs off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programFolder() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folder = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is needed: install it, and put its initdb on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
async function account() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag) => Number((await execute('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/**
 * A throwaway PostgreSQL on a free loopback port. It skips fsync unless `durable`, which benchmarks need.
 * `halt` is a crash that keeps the data, `start` brings it back on the same port, and `stop` deletes it.
 */
export async function startPostgres({ durable = false } = {}) {
  const programs = programFolder();
  const user = await account();
  const port = await freePort();
  const data = await mkdtemp(join(tmpdir(), 'scanner-postgres-'));
  if (user) await chown(data, user.uid, user.gid);

  const run = async (program, ...args) => {
    await execute(join(programs, program), ['-D', data, ...args], { ...user, cwd: data });
  };
  const options = `-h 127.0.0.1 -p ${port} -k '' -N 200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(data, 'log'), '--options', options);
  const shutDown = async (mode) => {
    if (existsSync(join(data, 'postmaster.pid'))) await run('pg_ctl', 'stop', '--wait', '--mode', mode);
  };

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt: () => shutDown('immediate'),
    restart: () => shutDown('fast').then(start),
    stop: () => shutDown('immediate').then(() => rm(data, { recursive: true, force: true })),
  };
}
