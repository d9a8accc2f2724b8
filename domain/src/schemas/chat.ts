import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeInput, barcodeKey, id, instant, lineOfText } from './common';
import { unknownAs } from './tolerant';

const base64Length = (bytes: number): number => Math.ceil(bytes / 3) * 4;
const NONCE_AND_TAG_BYTES = 24 + 16;
const KEY_BYTES = 32;

const curvePoint = z.base64().length(base64Length(KEY_BYTES));
const keyVersion = z.int32().positive();
const sequence = z.int32().nonnegative();

/** A character takes at most four bytes. */
export const ciphertext = z
  .base64()
  .min(base64Length(NONCE_AND_TAG_BYTES + 1))
  .max(base64Length(NONCE_AND_TAG_BYTES + LIMITS.messageLength * 4));

export const messageText = z.string().trim().min(1).max(LIMITS.messageLength);

export const makerPublicKey = z.object({ version: keyVersion, publicKey: curvePoint });

export const makerKeyInput = z.object({
  publicKey: curvePoint,
  wrappedPrivateKey: z.base64().length(base64Length(NONCE_AND_TAG_BYTES + KEY_BYTES)),
});
export type MakerKeyInput = z.infer<typeof makerKeyInput>;

export const makerKeyPair = makerKeyInput.extend({ version: keyVersion });
export type MakerKeyPair = z.infer<typeof makerKeyPair>;

export const sender = z.enum(['user', 'maker']);
export type Sender = z.infer<typeof sender>;

export const threadInput = z.object({
  id,
  barcode: barcodeInput,
  makerId: id.optional().describe('Whose key was used; refused with key_changed if the product has moved'),
  keyVersion,
  encapsulation: curvePoint,
});

/** The same for both sides, and so without anything about the shopper. */
export const thread = z.object({
  id,
  barcode: barcodeKey,
  productName: z.string(),
  makerId: id,
  makerName: z.string(),
  keyVersion,
  encapsulation: curvePoint,
  lastAt: instant,
  lastSeq: sequence,
  unread: z.int().describe("The other side's messages that the caller has not read"),
  readUpTo: sequence.describe('The last message that the other side has read'),
});
export type Thread = z.infer<typeof thread>;

export const threadsQuery = z.object({
  limit: z.coerce.number().int().min(1).max(500).optional().describe('Without it, every thread is sent'),
  cursor: lineOfText(200).optional(),
});

export const threadPage = z.object({
  items: z.array(thread),
  next: z.string().nullable().default(null).describe('The cursor of the next, older page'),
});
export type ThreadPage = z.infer<typeof threadPage>;

export const message = z.object({
  id,
  threadId: id,
  seq: sequence,
  clientId: id,
  sender,
  ciphertext: z.string(),
  sentAt: instant,
  state: unknownAs('sent', z.enum(['sent', 'read'])),
});
export type Message = z.infer<typeof message>;

export const messagesQuery = z.object({ after: z.coerce.number().pipe(sequence).default(0) });
export const threadRead = z.object({ seq: sequence });
