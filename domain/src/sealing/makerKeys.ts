import { randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, base64 } from '@scure/base';

import type { MakerKeyInput } from '../schemas/chat';
import { encrypt, decrypt } from './aead';
import { hpkeSuite, KEY_BYTES } from './suite';

/** 160 random bits cannot be guessed, so the code needs no slow hash. */
const RECOVERY_BYTES = 20;
const WRAPPING_INFO = utf8ToBytes('product-scanner maker key v1');

export interface NewMakerKey {
  /** For the server. */
  published: MakerKeyInput;
  /** For this device's secure store. */
  privateKey: string;
  /** For the representative, once. */
  recoveryCode: string;
}

/** Reads a code as people copy it: any case, any spacing, O for 0 and I or L for 1. */
function wrappingKey(recoveryCode: string): Uint8Array {
  const code = recoveryCode
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return hkdf(sha256, utf8ToBytes(code), undefined, WRAPPING_INFO, KEY_BYTES);
}

function newRecoveryCode(): string {
  return base32crockford.encode(randomBytes(RECOVERY_BYTES)).replace(/(.{4})(?!$)/g, '$1-');
}

export async function generateMakerKey(recoveryCode: string = newRecoveryCode()): Promise<NewMakerKey> {
  const pair = await hpkeSuite.GenerateKeyPair(true);
  const publicKey = base64.encode(await hpkeSuite.SerializePublicKey(pair.publicKey));
  const privateKey = await hpkeSuite.SerializePrivateKey(pair.privateKey);
  return {
    published: { publicKey, wrappedPrivateKey: encrypt(wrappingKey(recoveryCode), publicKey, privateKey) },
    privateKey: base64.encode(privateKey),
    recoveryCode,
  };
}

/** The private key, or null when the code is not this key's. */
export function recoverMakerKey(published: MakerKeyInput, recoveryCode: string): string | null {
  const privateKey = decrypt(wrappingKey(recoveryCode), published.publicKey, published.wrappedPrivateKey);
  return privateKey && base64.encode(privateKey);
}
