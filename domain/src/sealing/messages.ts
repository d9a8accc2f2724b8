import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import type { Sender } from '../schemas/chat';
import { encrypt, decrypt } from './aead';

/** Authenticated with the ciphertext, so that a message cannot be moved, replayed or attributed to the other side. */
export interface Envelope {
  threadId: string;
  sender: Sender;
  clientId: string;
}

const contextOf = ({ threadId, sender, clientId }: Envelope): string => `${threadId} ${sender} ${clientId}`;

export function sealMessage(threadKey: string, envelope: Envelope, text: string): string {
  return encrypt(base64.decode(threadKey), contextOf(envelope), utf8ToBytes(text));
}

/** The text, or null when the message was altered or does not belong where it is. */
export function unsealMessage(threadKey: string, envelope: Envelope, ciphertext: string): string | null {
  const text = decrypt(base64.decode(threadKey), contextOf(envelope), ciphertext);
  return text && bytesToUtf8(text);
}
