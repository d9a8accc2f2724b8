import { z } from 'zod';

/** In the order of a usual walk through a supermarket, with frozen food last. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'deli',
  'dairy',
  'pantry',
  'condiments',
  'baking',
  'breakfast',
  'sweets',
  'snacks',
  'drinks',
  'baby',
  'hygiene',
  'cleaning',
  'pets',
  'frozen',
] as const;

export const aisle = z.enum(AISLES);
export type Aisle = z.infer<typeof aisle>;

/** Each aisle's terms, separated by commas. */
export type AisleTable = Record<Aisle, string>;

export function termsOf(table: Partial<AisleTable>): [term: string, aisle: Aisle][] {
  return AISLES.flatMap(
    (name) => table[name]?.split(',').map((term): [string, Aisle] => [term.trim(), name]) ?? [],
  );
}
