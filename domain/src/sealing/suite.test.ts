import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { expect, test, vi } from 'vitest';

// As on a phone: random values, and no WebCrypto, from before the libraries load.
vi.stubGlobal('crypto', { getRandomValues: crypto.getRandomValues.bind(crypto) });
const { hpkeSuite } = await import('./suite');
const { generateMakerKey, joinThreadKey, startThreadKey } = await import('./index');

// RFC 9180, appendix A.2.1: DHKEM(X25519, HKDF-SHA256), HKDF-SHA256, ChaCha20Poly1305, base mode.
const VECTOR = {
  info: 'Ode on a Grecian Urn',
  ikmR: '1ac01f181fdf9f352797655161c58b75c656a6cc2716dcb66372da835542e1df',
  pkRm: '4310ee97d88cc1f088a5576c77ab0cf5c3ac797f3d95139c6c84b5429c59662a',
  skRm: '8057991eef8f1f1af18f4a9491d16a1ce333f695d4db8e38da75975c4478e0fb',
  enc: '1afa08d3dec047a643885163f1180476fa7ddb54c6a8029ea33f95796bf2ac4a',
  pt: 'Beauty is truth, truth beauty',
  ciphertexts: [
    '1c5250d8034ec2b784ba2cfd69dbdb8af406cfe3ff938e131f0def8c8b60b4db21993c62ce81883d2dd1b51a28',
    '6b53c051e4199c518de79594e1c4ab18b96f081549d45ce015be002090bb119e85285337cc95ba5f59992dc98c',
  ],
  exports: [
    ['', '4bbd6243b8bb54cec311fac9df81841b6fd61f56538a775e7c80a9f40160606e'],
    ['00', '8c1df14732580e5501b00f82b10a1647b40713191b7c1240ac80e2b68808ba69'],
    ['54657374436f6e74657874', '5acb09211139c43b3090489a9da433e8a30ee7188ba8b0a9a1ccf0c229283e53'],
  ],
};

test('the suite passes RFC 9180 A.2.1 without WebCrypto', async () => {
  expect(crypto.subtle).toBeUndefined();
  const pair = await hpkeSuite.DeriveKeyPair(hexToBytes(VECTOR.ikmR), true);
  expect(bytesToHex(await hpkeSuite.SerializePublicKey(pair.publicKey))).toBe(VECTOR.pkRm);

  const privateKey = await hpkeSuite.DeserializePrivateKey(hexToBytes(VECTOR.skRm), true);
  const recipient = await hpkeSuite.SetupRecipient(privateKey, hexToBytes(VECTOR.enc), {
    info: utf8ToBytes(VECTOR.info),
  });
  for (const [count, ciphertext] of VECTOR.ciphertexts.entries()) {
    expect(bytesToUtf8(await recipient.Open(hexToBytes(ciphertext), utf8ToBytes(`Count-${count}`)))).toBe(
      VECTOR.pt,
    );
  }
  for (const [context, secret] of VECTOR.exports) {
    expect(bytesToHex(await recipient.Export(hexToBytes(context), 32))).toBe(secret);
  }
});

test('both sides agree on a thread key without WebCrypto', async () => {
  const maker = await generateMakerKey();
  const { threadKey, encapsulation } = await startThreadKey(maker.published.publicKey, 'thread');
  expect(await joinThreadKey(maker.privateKey, { id: 'thread', encapsulation })).toBe(threadKey);
});
