import { parseTolerantly } from '@scanner/domain';
import { z } from 'zod';

/** Converts one value to the next version. `key` is its whole key, such as `shopper/scans/ID`. */
export type Migration = (key: string, data: unknown) => unknown;

/** The first converts version 1 to 2, and so on. Adding one raises the version; a released one never changes. */
export const MIGRATIONS: Migration[] = [];

const currentVersion = (): number => MIGRATIONS.length + 1;
const envelope = z.object({ v: z.int().positive(), data: z.unknown() });

export const serialize = (data: unknown): string => JSON.stringify({ v: currentVersion(), data });

/** Each value carries its version and is converted as it is read, so an upgrade cannot stop half-way. */
export function deserialize<Value>(key: string, raw: string, schema: z.ZodType<Value>): Value {
  const { v, data } = envelope.parse(JSON.parse(raw));
  if (v > currentVersion()) throw new RangeError('A newer release stored this value.');
  const migrated = MIGRATIONS.slice(v - 1).reduce((value, migrate) => migrate(key, value), data);
  return parseTolerantly(schema, migrated);
}
