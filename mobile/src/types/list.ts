import { listItem } from '@scanner/domain';
import { z } from 'zod';

/** A row of a list on the phone. `key` is the product's barcode, or the id of a line of text. */
export const listEntry = listItem.omit({ id: true, product: true }).extend({ key: z.string() });
export type ListEntry = z.infer<typeof listEntry>;

/** What can be put on a list. */
export type Listable = ({ barcode: string } | { text: string }) & { quantity?: number };

export interface ListAddition {
  added: number;
  duplicates: number;
  /** Left out because the list is full. */
  overflow: number;
}

export const LIST_ORDERS = ['added', 'name', 'maker'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];
