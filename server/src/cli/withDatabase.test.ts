import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { folderOf } from '../../test/catalogue';
import { administer, openTestDatabase, POSTGRES_URL } from '../../test/database';
import { makers } from '../makers/tables';
import { OperatorError } from '../operatorError';
import { withDatabase } from './withDatabase';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function messageAt(url, work = async () => undefined) {
  vi.stubEnv('DATABASE_URL', url);
  const error = await withDatabase(work).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  return error.message;
}

test('a command without DATABASE_URL says where it works, and mends a database left half made', async () => {
  const folder = await folderOf({ unfinished: '' });
  await mkdir(join(folder, 'database'));
  await writeFile(join(folder, 'database/PG_VERSION'), '');
  vi.stubEnv('DATABASE_URL', '').stubEnv('DATA_DIR', folder);
  const warn = vi.spyOn(console, 'error').mockImplementation(() => undefined);

  await withDatabase(async ({ db }) => void (await db.insert(makers).values({ name: 'Ty', nameKey: 'ty' })));
  expect(warn.mock.calls).toEqual([[expect.stringContaining(`embedded database in ${folder}`)]]);
  await withDatabase(async ({ db }) => expect(await db.$count(makers)).toBe(1));
}, 180_000);

test('a password that breaks the address gets advice, and is not shown', async () => {
  const message = await messageAt('postgres://scanner:se#cret@127.0.0.1/scanner');
  expect(message).toContain('Percent-encode');
  expect(message).not.toContain('cret');
});

describe.skipIf(!POSTGRES_URL)('on PostgreSQL (needs TEST_DATABASE_URL)', () => {
  async function emptyDatabase(options = '') {
    const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name} ${options}`);
    onTestFinished(() => administer(`drop database ${name} with (force)`));
    return { name, url: new URL(name, POSTGRES_URL).href };
  }

  test('a database in another encoding is refused', async () => {
    const { url } = await emptyDatabase(`encoding 'LATIN1' locale 'C' template template0`);
    expect(await messageAt(url)).toContain('LATIN1, and must be UTF8');
  });

  test('a failed migration gives its cause rather than its query', async () => {
    const { name, url } = await emptyDatabase();
    await administer(`alter database ${name} set default_transaction_read_only = on`);
    expect(await messageAt(url)).toMatch(/^Cannot open the database .* in a read-only transaction$/);
  });

  test('a connection lost in mid-command gives a message, and a fault of ours keeps its stack', async () => {
    const { url, close } = await openTestDatabase();
    onTestFinished(close);
    const cut = ({ db }) => db.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
    expect(await messageAt(url, cut)).toMatch(/^The database failed: terminating connection/);
    await expect(withDatabase(({ db }) => db.execute(sql`selec`))).rejects.not.toBeInstanceOf(OperatorError);
  });
});
