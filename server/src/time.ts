export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `ms` after `instant`, or before it when negative. */
export const addMilliseconds = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);
