import { MEGABYTE } from './fileTooLarge';

/** Unpacked. That is about 50,000 products; a CSV file has no limit. */
export const MAX_WORKBOOK_BYTES = 50 * MEGABYTE;
export const MAX_CHILD_BYTES = 400 * MEGABYTE;
export const CHILD_HEAP_MEGABYTES = 200;
export const CHILD_TIMEOUT_MS = 60_000;
export const CHILD_EXIT = { unreadable: 65, tooLarge: 66 } as const;
