import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { Log } from '../dependencies';
import { readFeedRecord } from '../recalls/queries';

const SECONDS_BUCKETS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

export interface Metrics {
  /** The same log, with each event counted. */
  counting: (log: Log) => Log;
  watch: (app: FastifyInstance) => void;
  /** Serves /metrics. It has a port of its own, so that the public proxy cannot reach it. */
  server: FastifyInstance;
}

/** Labels are route patterns, statuses and event names. Nothing that a caller sent becomes one. */
export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const events = new Counter({
    name: 'scanner_events_total',
    help: 'Events written to the log',
    labelNames: ['event'],
    registers,
  });
  const requests = new Histogram({
    name: 'scanner_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS_BUCKETS,
    registers,
  });
  const addGauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });

  return {
    counting: (log) => (event, details) => {
      events.inc({ event });
      log(event, details);
    },
    watch(app) {
      app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
        const route = routeOptions.url ?? 'unknown';
        requests.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
        done();
      });
      addGauge('scanner_open_sockets', 'Open WebSockets', () => app.websocketServer.clients.size);
      addGauge(
        'scanner_recalls_checked_timestamp_seconds',
        'The last full read of the recall feed; 0 if never, or if the database does not answer',
        () =>
          readFeedRecord(app.deps.database.db).then(
            (feed) => (feed?.checkedAt?.getTime() ?? 0) / 1000,
            () => 0,
          ),
      );
    },
    server: Fastify({ forceCloseConnections: true }).get('/metrics', async (_, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
    ),
  };
}
