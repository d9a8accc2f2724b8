import { createHash, webcrypto } from 'node:crypto';

export const getRandomValues = (array) => webcrypto.getRandomValues(array);
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
export const randomUUID = () => webcrypto.randomUUID();
