import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from '../app';
import type { Database } from '../database/database';
import { startHousekeeping } from '../database/housekeeping';
import { recoverFromRestore } from '../database/restore';
import type { Log, Mailer, Dependencies } from '../dependencies';
import { startMessageMails } from '../makers/messageMails';
import { createMetrics } from '../metrics/metrics';
import { OperatorError } from '../operatorError';
import { isFile } from '../recalls/feed/source';
import type { Feed } from '../recalls/importing';
import { startRecallRefresh } from '../recalls/refresh';
import { startIndexing } from '../search/background';
import type { Settings } from '../settings';

/** Under the 30 seconds after which supervisors usually kill. */
const STOP_WITHIN_MS = 25_000;

/** How `demo` and `serve` differ. */
export interface ServerOptions {
  settings: Settings;
  mailer: Mailer | null;
  feed: Feed;
  openDatabase(settings: Settings): Promise<Database>;
  beforeListening?(app: FastifyInstance): Promise<void>;
  onListening?(address: string, deps: Dependencies): Promise<void>;
}

const log: Log = (event, details) => console.log(JSON.stringify({ time: new Date(), event, ...details }));

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already sent. */
function stopSignal(): Promise<void> {
  return new Promise<void>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  }).then(() => {
    setTimeout(() => {
      log('stop_forced');
      process.exit(1);
    }, STOP_WITHIN_MS).unref();
  });
}

function listen(app: FastifyInstance, settings: Settings, prefix: '' | 'METRICS_' = ''): Promise<string> {
  const [host, port] = [settings[`${prefix}HOST`], settings[`${prefix}PORT`]];
  return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall === undefined) throw error;
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what listens there, or set another ${prefix}PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check ${prefix}HOST and ${prefix}PORT.`,
    );
  });
}

/** A proxy keeps its connection after the last reply, and closing would wait for it. */
function drain(app: FastifyInstance): Promise<void> {
  const closing = setInterval(() => app.server.closeIdleConnections(), 50);
  return app.close().finally(() => clearInterval(closing));
}

/** Serves until SIGINT or SIGTERM, then lets the requests under way finish. */
export async function runServer(plan: ServerOptions): Promise<void> {
  const { settings, mailer, feed } = plan;
  // Taken first: a signal during the start must also close the database cleanly.
  const stopAsked = stopSignal();
  const database = await plan.openDatabase(settings);
  const metrics = settings.METRICS_PORT === undefined ? null : createMetrics();
  const deps: Dependencies = {
    database,
    settings,
    mailer,
    log: metrics?.counting(log) ?? log,
    clock: () => new Date(),
  };
  const stops = [() => database.close()];
  try {
    if (await recoverFromRestore(database, deps.clock())) log('restore_noticed');
    const app = await buildApp(deps);
    stops.unshift(() => drain(app));
    if (metrics) {
      metrics.watch(app);
      await listen(metrics.server, settings, 'METRICS_');
      stops.unshift(() => metrics.server.close());
    }
    await plan.beforeListening?.(app);
    const address = await listen(app, settings);

    const [refresh, housekeeping] = [startRecallRefresh(deps, feed), startHousekeeping(deps)];
    stops.unshift(
      () => refresh.stop(),
      () => housekeeping.stop(),
    );
    const messageMails = startMessageMails(deps);
    stops.unshift(() => messageMails.stop());
    const indexing = startIndexing(deps);
    stops.unshift(() => indexing.stop());
    // A download can take minutes, during which the recalls already stored are served.
    if (isFile(feed.location)) await refresh.firstRun;

    log('listening', { host: settings.HOST, port: (app.server.address() as AddressInfo).port });
    await plan.onListening?.(address, deps);
    await stopAsked;
  } finally {
    for (const stop of stops) await stop();
  }
  log('stopped');
}
