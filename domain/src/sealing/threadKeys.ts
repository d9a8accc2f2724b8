import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import { hpkeSuite, KEY_BYTES } from './suite';

const info = utf8ToBytes('product-scanner thread v1');

/** The shopper's side. Each thread has its own ephemeral key, so two threads cannot be linked. */
export async function startThreadKey(
  makerPublicKey: string,
  threadId: string,
): Promise<{ threadKey: string; encapsulation: string }> {
  const publicKey = await hpkeSuite.DeserializePublicKey(base64.decode(makerPublicKey));
  const sent = await hpkeSuite.SendExport(publicKey, utf8ToBytes(threadId), KEY_BYTES, { info });
  return {
    threadKey: base64.encode(sent.exportedSecret),
    encapsulation: base64.encode(sent.encapsulatedSecret),
  };
}

/** The maker's side; null when the encapsulation is not a valid X25519 public key. */
export async function joinThreadKey(
  makerPrivateKey: string,
  thread: { id: string; encapsulation: string },
): Promise<string | null> {
  const privateKey = await hpkeSuite.DeserializePrivateKey(base64.decode(makerPrivateKey), true);
  try {
    const encapsulation = base64.decode(thread.encapsulation);
    const context = utf8ToBytes(thread.id);
    return base64.encode(
      await hpkeSuite.ReceiveExport(privateKey, encapsulation, context, KEY_BYTES, { info }),
    );
  } catch {
    return null;
  }
}
