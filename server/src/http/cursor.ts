import type { z } from 'zod';

import { HttpError } from './httpError';

/** The first `size` rows, and the cursor after them when `rows` holds more. */
export function pageOf<Row>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown,
): { items: Row[]; next: string | null } {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}

export function readCursor<Position>(
  cursor: string | undefined,
  position: z.ZodType<Position>,
): Position | null {
  if (!cursor) return null;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'cursor_invalid', 'cursor: must be the `next` of an earlier page');
  }
}
