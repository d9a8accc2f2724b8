import type { Database } from './database/database';
import type { Settings } from './settings';

export type Clock = () => Date;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** Events hold route patterns and counts, never an address, a token or a barcode. */
export type Log = (event: string, details?: Record<string, string | number | undefined>) => void;

/** Everything that the server is built from, so that tests and the demo can pass their own. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  /** Null when no SMTP server is set. */
  mailer: Mailer | null;
  log: Log;
  settings: Settings;
}

declare module 'fastify' {
  interface FastifyInstance {
    deps: Dependencies;
  }
}
