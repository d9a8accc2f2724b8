import type { HasDefault, NotNull } from 'drizzle-orm';
import {
  bigint,
  customType,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
} from 'drizzle-orm/pg-core';

export const barcodeColumn = customType<{ data: string }>({ dataType: () => 'text' });

export const bytesColumn = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (bytes) => Buffer.from(bytes),
});

export const instantColumn = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });

/** Starts below every revision that a phone can send. */
export const revisionColumn = (): HasDefault<NotNull<PgBigInt53BuilderInitial<''>>> =>
  bigint({ mode: 'number' }).notNull().default(-1);
