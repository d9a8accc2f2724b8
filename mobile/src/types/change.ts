import { alertOutcome, criteria, productKind, scanEvent, userSettings } from '@scanner/domain';
import { z } from 'zod';

import { listChanges } from './list';

const barcode = z.string();

/** Every write that can wait in the outbox. Each gives an absolute value, so a replay changes nothing. */
export const change = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('scan.add'), scan: scanEvent }),
  z.object({ kind: z.literal('scan.delete'), id: z.string() }),
  z.object({ kind: z.literal('scans.clear'), until: z.string() }),
  z.object({ kind: z.literal('scans.restore'), items: z.array(scanEvent), scanCount: z.number() }),
  ...listChanges,
  z.object({ kind: z.literal('rating.put'), barcode, criteria }),
  z.object({ kind: z.literal('rating.delete'), barcode }),
  z.object({ kind: z.literal('settings'), settings: userSettings }),
  z.object({ kind: z.literal('alert.read'), id: z.string(), edition: z.number() }),
  z.object({
    kind: z.literal('alert.settle'),
    id: z.string(),
    edition: z.number(),
    outcome: alertOutcome.nullable(),
  }),
  z.object({
    kind: z.literal('product.submit'),
    barcode,
    name: z.string(),
    maker: z.string(),
    productKind: productKind.default('food'),
    photoFile: z.string().nullable(),
  }),
  z.object({ kind: z.literal('photo.submit'), barcode, photoFile: z.string() }),
  z.object({ kind: z.literal('report.submit'), barcode, id: z.string(), text: z.string() }),
  z.object({
    kind: z.literal('message.send'),
    threadId: z.string(),
    clientId: z.string(),
    barcode,
    ciphertext: z.string(),
    writtenAt: z.string(),
  }),
  z.object({ kind: z.literal('thread.read'), threadId: z.string(), seq: z.number() }),
]);

export type Change = z.infer<typeof change>;
export type ChangeKind = Change['kind'];
export type ChangeOf<Kind extends ChangeKind> = Extract<Change, { kind: Kind }>;

/** A change that the server turned down for good. It is kept until the shopper has seen it. */
export const refusedChange = z.object({ change, error: z.string() });
export type RefusedChange = z.infer<typeof refusedChange>;
