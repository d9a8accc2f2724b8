import type { Database } from '../database/database';
import { OperatorError } from '../operatorError';
import { readSettings, type Settings } from '../settings';

export async function openEmbedded(settings: Settings): Promise<Database> {
  // Loaded on demand: a production server never needs its WebAssembly.
  const { openEmbeddedDatabase } = await import('../database/embedded');
  return openEmbeddedDatabase(settings.DATA_DIR).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? new OperatorError(`Cannot use DATA_DIR: ${error.message}`) : error;
  });
}

/** PostgreSQL when DATABASE_URL is set, else the embedded database; migrated either way. */
export async function openDatabase(settings: Settings): Promise<Database> {
  if (settings.DATABASE_URL === undefined) return openEmbedded(settings);
  const { openPostgres } = await import('../database/postgres');
  return openPostgres(settings.DATABASE_URL).catch((error: Error & { code?: string }) => {
    throw new OperatorError(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`);
  });
}

/** Runs one operator command. */
export async function withDatabase(
  work: (database: Database, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  await work(database, settings).finally(() => database.close());
}
