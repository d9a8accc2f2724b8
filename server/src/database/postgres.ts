import { pipeline } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { MIGRATIONS_DIR } from '../paths';
import type { Database, DatabaseOptions, Db, Listener } from './database';
import { type Failure, isTransient } from './failures';

const RECONNECT_MS = 1000;
/** Without it the system waits two hours before its first probe, and so before it detects a dead connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** How much longer than PostgreSQL's own limit the client waits, for when PostgreSQL says nothing at all. */
const SILENCE_MARGIN_MS = 1000;

/** A broken connection also fails its query, which is where it is handled. */
const ignore = (): void => undefined;

const drizzleOn = (client: pg.Pool | pg.PoolClient | pg.Client): Db =>
  drizzle(client, { casing: 'snake_case' });

/** Drizzle's own transaction keeps its connection for ever when BEGIN fails, so restarts would drain the pool. */
function onPool(pool: pg.Pool): Db {
  const dbOf = new WeakMap<pg.PoolClient, Db>();
  const transaction: Db['transaction'] = async (work, config) => {
    const client = await pool.connect();
    const db = dbOf.get(client) ?? drizzleOn(client);
    dbOf.set(client, db);
    let isSuspect = false;
    try {
      return await db.transaction(work, config);
    } catch (error) {
      // After a timeout the rollback may never have run, and the next request would join this transaction.
      isSuspect = isTransient(error as Failure);
      throw error;
    } finally {
      client.release(isSuspect);
    }
  };
  return Object.assign(drizzleOn(pool), { transaction });
}

interface TimeLimits {
  query_timeout: number;
  /** The pool awaits it before it hands out the connection. */
  onConnect: (client: pg.ClientBase) => Promise<unknown>;
}

function timeLimits(ms: number): TimeLimits {
  return {
    query_timeout: ms + SILENCE_MARGIN_MS,
    // Set by a query, because poolers refuse start-up parameters that they do not know.
    onConnect: (client) =>
      client.query(`set statement_timeout = ${ms}; set idle_in_transaction_session_timeout = '1min'`),
  };
}

/** `queryLimitMs` applies to the pool's queries, never to sessions or migrations. */
export async function openPostgres(
  connectionString: string,
  { queryLimitMs }: DatabaseOptions = {},
): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'product-scanner',
  };
  // Idle connections stay: a burst would otherwise wait for new ones, and for their statements to be planned.
  const pool = new pg.Pool({ ...config, ...(queryLimitMs && timeLimits(queryLimitMs)), idleTimeoutMillis: 0 })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));

  // Each session has a connection of its own, so that closing it drops its locks and temporary tables.
  async function withClient<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
    const client = new pg.Client(config).on('error', ignore);
    await client.connect();
    return work(client).finally(() => client.end());
  }

  await withClient(async (client) => {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    const encoding = rows[0]?.server_encoding;
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8.`);

    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  });

  return {
    db: onPool(pool),
    withSession: (work) =>
      withClient((client) =>
        work({
          db: drizzleOn(client),
          copyInto: (target, rows) => pipeline([rows], client.query(copyFrom(`copy ${target} from stdin`))),
        }),
      ),
    listen: (channel, listener) => keepListening(config, channel, listener),
    close: () => pool.end(),
  };
}

async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config).on('error', ignore);
    client.on('notification', ({ payload }) => listener.onNotification(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => void connect().then(() => listener.onResume(), reconnectSoon), RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
