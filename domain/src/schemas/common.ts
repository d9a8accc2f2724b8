import { z } from 'zod';

import { toBarcodeKey } from '../rules/barcode';

/** A barcode in a request: any spelling, read as its key. */
export const barcodeInput = z.string().transform((spelling, context) => {
  const key = toBarcodeKey(spelling);
  if (key !== null) return key;
  context.addIssue({
    code: 'custom',
    message: 'not a barcode of 8, 12, 13 or 14 digits with a valid check digit',
    params: { error: 'barcode_invalid' },
  });
  return z.NEVER;
});

/** A barcode in a reply: always the 14-digit key. */
export const barcodeKey = z.string().describe('The code, left-padded to 14 digits');

export const id = z.guid().toLowerCase();
export const instant = z.string().describe('ISO 8601, in UTC');
export const day = z.string().describe('YYYY-MM-DD');

export const instantInput = z.iso
  .datetime({ offset: true })
  .refine((value) => Date.parse(value) >= 0, 'must not be before 1970');

/** Rises with each edit on the phone, so that a replayed or late request changes nothing. */
export const revision = z.int().nonnegative();
export const revisionQuery = z.object({ revision: z.coerce.number().pipe(revision).optional() });

/** One line of a person's text. Control characters and half emoji cannot be stored or shown. */
export function lineOfText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not hold control characters');
}

export function itemsOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export const errorReply = z.object({ error: z.string(), message: z.string() });
