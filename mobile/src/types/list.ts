import { type Aisle, aisle, listItem } from '@scanner/domain';
import { z } from 'zod';

/** A row of a list on the phone. `key` is the product's barcode, or the id of a line of text. */
export const listEntry = listItem.omit({ id: true, product: true }).extend({ key: z.string() });
export type ListEntry = z.infer<typeof listEntry>;
export type EntryPlace = Pick<ListEntry, 'list' | 'key'>;

const target = listEntry.pick({ list: true, key: true, barcode: true });
const details = z.object({ quantity: z.number(), note: z.string(), aisle: aisle.nullable() }).partial();

export const listChanges = [
  /** Adds an entry, or asks for it again. Details that are not given stay as another phone set them. */
  target.extend({ kind: z.literal('list.add'), text: z.string().nullable(), askedAt: z.string(), details }),
  z.object({ kind: z.literal('list.put'), entry: listEntry }),
  target.extend({
    kind: z.literal('list.patch'),
    fields: details.extend({ ticked: z.boolean(), text: z.string() }).partial(),
  }),
  /** `clear` is the entry's `askedAt` as "Clear ticked" saw it. */
  target.extend({ kind: z.literal('list.remove'), clear: z.string().optional() }),
] as const;

/** What can be put on a list. */
export type Listable = ({ barcode: string } | { text: string }) & {
  quantity?: number;
  note?: string;
  aisle?: Aisle;
};

export interface ListAddition {
  /** New on the list, or there already and now unticked or given another quantity or note. */
  added: number;
  duplicates: number;
  /** Left out because the list is full. */
  overflow: number;
}

export const LIST_ORDERS = ['aisle', 'added', 'name', 'maker'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];
