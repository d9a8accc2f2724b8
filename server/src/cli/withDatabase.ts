import type { Database, DatabaseOptions } from '../database/database';
import { type Failure, isTransient, rootCause } from '../database/failures';
import { OperatorError } from '../operatorError';
import { readSettings, type Settings } from '../settings';

function causeOf(error: Failure): string | undefined {
  const { code, message } = rootCause(error);
  return code === 'ERR_INVALID_URL'
    ? 'it is not a valid address. Percent-encode special characters in the password.'
    : message || code;
}

export async function openEmbedded(settings: Settings): Promise<Database> {
  // Loaded on demand: a production server never needs its WebAssembly.
  const { openEmbeddedDatabase } = await import('../database/embedded');
  return openEmbeddedDatabase(settings.DATA_DIR).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? new OperatorError(`Cannot use DATA_DIR: ${error.message}`) : error;
  });
}

/** PostgreSQL when DATABASE_URL is set, else the embedded database; migrated either way. */
export async function openDatabase(settings: Settings, options?: DatabaseOptions): Promise<Database> {
  if (settings.DATABASE_URL === undefined) return openEmbedded(settings);
  const { openPostgres } = await import('../database/postgres');
  return openPostgres(settings.DATABASE_URL, options).catch((error: Failure) => {
    throw new OperatorError(`Cannot open the database at DATABASE_URL: ${causeOf(error)}`);
  });
}

/** Runs one operator command. */
export async function withDatabase(
  work: (database: Database, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL === undefined) {
    console.error(`DATABASE_URL is not set: using the demo's embedded database in ${settings.DATA_DIR}`);
  }
  const database = await openDatabase(settings);
  try {
    await work(database, settings);
  } catch (error) {
    if (!isTransient(error as Failure)) throw error;
    throw new OperatorError(
      `The database failed: ${causeOf(error as Failure)}. Check PostgreSQL, then run this command again.`,
    );
  } finally {
    await database.close();
  }
}
