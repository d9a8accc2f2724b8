export type Json = Record<string, unknown>;

export const objectIn = (value: unknown): Json =>
  typeof value === 'object' && value !== null ? (value as Json) : {};

export const objectsIn = (value: unknown): Json[] => (Array.isArray(value) ? value.map(objectIn) : []);

/** The dump is loosely typed: a number may be a string, and a list may be either. */
export function textIn(value: unknown): string | undefined {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join() || undefined;
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).trim() || undefined
    : undefined;
}
