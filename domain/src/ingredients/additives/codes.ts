const CODE = /^(?:[a-z]{2}:)?e[\s-]?(\d{3,4})([a-h]?)/i;
/** Other countries divide these by letters, as in E440a. The EU does not. */
const UNDIVIDED = new Set(['101', '163', '307', '440']);

/** "en:e322i" and "E 322" are both "E322". Roman numerals name forms of one additive; letters name different ones. */
export function additiveCode(written: string): string {
  const [, digits, letter = ''] = CODE.exec(written) ?? [];
  if (!digits) return written;
  return `E${digits}${UNDIVIDED.has(digits) ? '' : letter.toLowerCase()}`;
}

/** E407 is an additive of its own, and not the family of E407a. */
export const familyCode = (code: string): string => (code === 'E407a' ? code : code.replace(/[a-h]$/, ''));

/** Each additive once, in order. "E150" is dropped beside "E150d", which says the same more exactly. */
export function mergeAdditives(written: readonly string[]): string[] {
  const codes = new Set(written.map(additiveCode));
  for (const code of codes) if (familyCode(code) !== code) codes.delete(familyCode(code));
  return [...codes];
}
