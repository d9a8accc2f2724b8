import { z } from 'zod';

import { ciphertext, message } from '../schemas/chat';
import { barcodeKey, id } from '../schemas/common';

export const SOCKET_PATH = '/socket';
/** The close code of a socket whose token is missing, unknown or revoked. */
export const SOCKET_UNAUTHORIZED = 4401;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({ type: z.literal('message.send'), threadId: id, clientId: id, ciphertext }),
  // React Native does not expose WebSocket pings, so the app sends its own to detect a dead connection.
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

const ofThread = { type: z.literal('message.state'), threadId: id };

const messageState = z.discriminatedUnion('state', [
  z.object({ ...ofThread, state: z.literal('sent'), clientId: id, message }),
  /** The other side has read up to `seq`. */
  z.object({ ...ofThread, state: z.literal('read'), seq: z.int() }),
  z.object({
    ...ofThread,
    state: z.literal('refused'),
    clientId: id,
    status: z.int(),
    error: z.string(),
    retryAfter: z.int().optional(),
  }),
]);

export const serverFrame = z.discriminatedUnion('type', [
  /** Follows `auth`, and comes again whenever frames may have been missed: time to resync. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  /** The household's list or its members have changed. */
  z.object({ type: z.literal('list.changed') }),
  z.object({ type: z.literal('message.new'), message }),
  messageState,
  /** To a maker's consoles: a representative has read up to `seq`, or changed something else. */
  z.object({ type: z.literal('thread.read'), threadId: id, seq: z.int() }),
  z.object({ type: z.literal('maker.changed') }),
  z.object({ type: z.literal('alert.new'), id, recallId: z.string(), barcode: barcodeKey }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
