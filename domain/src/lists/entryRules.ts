import { LIMITS } from '../rules/limits';
import type { ListItem } from '../schemas/list';

// What an edit does to one entry. The phone shows its waiting edits by these rules, and the server applies them.

export type EntryState = Omit<ListItem, 'id' | 'product'> & { key: string };
export type EntryTarget = Pick<EntryState, 'list' | 'key' | 'barcode' | 'text'>;
export type EntryPatch = Partial<
  Pick<EntryState, 'ticked' | 'quantity' | 'note' | 'aisle'> & { text: string }
>;
export type EntryPut = Omit<EntryPatch, 'text'> & { addedAt?: string; askedAt: string };

export const lastAskedAt = ({ askedAt, addedAt }: EntryState): string => askedAt ?? addedAt;

const later = (one: string, other: string): string => (Date.parse(one) > Date.parse(other) ? one : other);

export function patchEntry(entry: EntryState, patch: EntryPatch): EntryState {
  const {
    ticked = entry.ticked,
    quantity = entry.quantity,
    note = entry.note,
    aisle = entry.aisle,
    text = entry.text,
  } = patch;
  return {
    ...entry,
    ticked,
    quantity,
    note,
    aisle,
    text,
    tickedBy: ticked === entry.ticked ? entry.tickedBy : null,
  };
}

/** Adds an entry. Adding an existing one again unticks it, and keeps the fields that are not given. */
export function putEntry(
  entry: EntryState | undefined,
  { list, key, barcode, text }: EntryTarget,
  put: EntryPut,
): EntryState {
  const { askedAt } = put;
  const blank = { ticked: false, tickedBy: null, quantity: 1, note: '', aisle: null };
  const base = entry ?? { list, key, barcode, text, ...blank, addedAt: askedAt, askedAt };
  return {
    ...patchEntry(base, {
      ...put,
      ticked: put.ticked ?? false,
      text: (base.key === key && text) || undefined,
    }),
    addedAt: put.addedAt ?? base.addedAt,
    askedAt: later(askedAt, lastAskedAt(base)),
  };
}

/** "Clear ticked", from a phone that last saw the entry asked for at `seenAskedAt`. Undefined once removed. */
export function clearEntry(entry: EntryState, seenAskedAt: string): EntryState | undefined {
  if (!entry.ticked) return entry;
  if (Date.parse(lastAskedAt(entry)) <= Date.parse(seenAskedAt)) return undefined;
  // The entry was added again after this phone ticked it. Untick it, or it would look already bought.
  return entry.tickedBy === null ? patchEntry(entry, { ticked: false }) : entry;
}

/** An entry that is on the household's list and on that of a phone that joins. */
export function mergeEntries(kept: EntryState, joining: EntryState): EntryState {
  const notes = [...new Set([kept.note, joining.note])].filter(Boolean).join(' · ');
  return {
    ...patchEntry(kept, {
      ticked: kept.ticked && joining.ticked,
      quantity: Math.max(kept.quantity, joining.quantity),
      note: notes.length <= LIMITS.noteLength ? notes : kept.note,
      aisle: kept.aisle ?? joining.aisle,
    }),
    askedAt: later(lastAskedAt(kept), lastAskedAt(joining)),
  };
}
