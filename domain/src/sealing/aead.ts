import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

const cipher = managedNonce(xchacha20poly1305);

/** Base64 of nonce, ciphertext and tag. It opens only with the same key and the same `context`. */
export function encrypt(key: Uint8Array, context: string, content: Uint8Array): string {
  return base64.encode(cipher(key, utf8ToBytes(context)).encrypt(content));
}

export function decrypt(key: Uint8Array, context: string, box: string): Uint8Array | null {
  try {
    return cipher(key, utf8ToBytes(context)).decrypt(base64.decode(box));
  } catch {
    return null;
  }
}
