import { readFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { inject } from 'vitest';

import { rowsOf } from '../src/database/database';
import { adoptPglite } from '../src/database/embedded';
import { openPostgres } from '../src/database/postgres';

/** With this set, the same tests run on PostgreSQL, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) {
    const image = new Blob([await readFile(inject('databaseImage'))]);
    return adoptPglite(await PGlite.create({ loadDataDir: image }));
  }
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(name, POSTGRES_URL).href;
  const database = await openPostgres(url);
  return {
    ...database,
    url,
    close: () => database.close().then(() => administer(`drop database ${name} with (force)`)),
  };
}

export async function tableNames(db) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  return tables.map((table) => table.tablename);
}

export async function emptyTables(db) {
  await db.execute(sql.raw(`truncate ${(await tableNames(db)).join()}`));
}
