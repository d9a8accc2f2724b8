import { api, applyChanges, type OfflinePart, offlinePart } from '@scanner/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { DownloadProblem } from '../../types/offline';
import { ExpectedError, reportIfUnexpected } from '../../utils/errors';
import { inBatches } from '../../utils/tasks';
import { NetworkError } from '../api/errors';
import { LONG_TIMEOUT_MS, request } from '../api/request';
import { fileStore } from '../files/fileStore';
import { listPartFiles, productsPath, readState, removePartsExcept, wordsPath, writeState } from './files';
import { buildIndex, readIndex, wordsFileOf } from './indexFile';

const PARTS_AT_ONCE = 4;

class DownloadError extends ExpectedError {
  constructor(readonly problem: DownloadProblem) {
    super(`The offline catalogue was not downloaded: ${problem}.`);
  }
}

const noRoom = (): Promise<never> => Promise.reject(new DownloadError('noRoom'));

/** Asks only for the changes to `older`. If they do not add up to the digest, as when its file is damaged, asks for all. */
async function fetchPart(part: number, older?: OfflinePart): Promise<OfflinePart> {
  const reply = await request(
    api.getOfflinePart,
    { params: { part }, query: { since: older?.version } },
    { timeoutMs: LONG_TIMEOUT_MS },
  );
  const text = older
    ? applyChanges((await fileStore.readText(productsPath(older))) ?? '', reply.text)
    : reply.text;
  if ((await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)) !== reply.digest) {
    if (older) return fetchPart(part);
    throw new DownloadError('failed');
  }
  await fileStore.write(wordsPath(reply), wordsFileOf(text)).catch(noRoom);
  await fileStore.write(productsPath(reply), text).catch(noRoom);
  return offlinePart.parse(reply);
}

interface Download {
  onProgress: (share: number) => void;
  /** Asked between parts. */
  mayContinue: () => boolean;
}

async function fetchCopy({ onProgress, mayContinue }: Download): Promise<'done' | 'paused'> {
  const { isWanted, copy: current } = await readState();
  if (!isWanted) await writeState(null).catch(noRoom);
  const manifest = await request(api.getOfflineCatalogue, {});
  if (manifest.builtAt === null || manifest.parts.length === 0) throw new DownloadError('unavailable');

  await removePartsExcept([...manifest.parts, ...(current?.parts ?? [])]);
  const files = await listPartFiles();
  const isHere = (part: OfflinePart): boolean => files.has(productsPath(part)) && files.has(wordsPath(part));
  const older = new Map(current?.parts.map((one) => [one.part, one]));
  const parts: OfflinePart[] = manifest.parts.filter(isHere);
  const missing = manifest.parts.filter((part) => !isHere(part));

  for (const batch of inBatches(missing, PARTS_AT_ONCE)) {
    if (!mayContinue()) return 'paused';
    onProgress(parts.length / manifest.parts.length);
    const fetching = batch.map(({ part }) => fetchPart(part, older.get(part)));
    // None may still be writing when a removal follows a failure.
    await Promise.allSettled(fetching);
    parts.push(...(await Promise.all(fetching)));
  }
  if (!(await readIndex(parts))) await buildIndex(parts);
  await writeState({ builtAt: manifest.builtAt, checkedAt: Date.now(), parts }).catch(noRoom);
  await removePartsExcept(parts);
  return 'done';
}

/** Brings the phone's copy up to date. Parts fetched before a cut are kept for the next try, and unused until then. */
export async function downloadCopy(download: Download): Promise<'done' | 'paused' | DownloadProblem> {
  try {
    return await fetchCopy(download);
  } catch (error) {
    reportIfUnexpected(error);
    if (error instanceof DownloadError) return error.problem;
    return error instanceof NetworkError ? 'offline' : 'failed';
  }
}
