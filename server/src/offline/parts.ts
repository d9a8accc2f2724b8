import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { type api, joinLines, linesByBarcode, type ReplyOf } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { offlineParts } from './tables';

type PartReply = ReplyOf<typeof api.getOfflinePart>;

/** A phone that is further behind finds that the changes do not add up to the digest, and asks for the whole part. */
const VERSIONS_OF_A_REMOVAL = 200;

const compress = (reply: PartReply): Promise<Buffer> =>
  promisify(zlib.gzip)(JSON.stringify(reply), { level: 9 });

async function expand(reply: Buffer): Promise<PartReply> {
  return JSON.parse((await promisify(zlib.gunzip)(reply)).toString()) as PartReply;
}

/** Stores a new version, unless nothing in the part has changed. */
export async function storePart(db: Db, part: number, lines: string[]): Promise<void> {
  const text = joinLines(lines);
  const digest = createHash('sha256').update(text).digest('hex');
  const [stored] = await db.select().from(offlineParts).where(eq(offlineParts.part, part));
  if (stored ? stored.digest === digest : lines.length === 0) return;

  const version = (stored?.version ?? 0) + 1;
  const [before, after] = [
    linesByBarcode(stored ? (await expand(stored.reply)).text : ''),
    linesByBarcode(text),
  ];
  const changedIn: Record<string, number> = {};
  for (const barcode of [...Object.keys(stored?.changedIn ?? {}), ...after.keys()]) {
    const last =
      before.get(barcode) === after.get(barcode) ? (stored?.changedIn[barcode] ?? version) : version;
    if (after.has(barcode) || last > version - VERSIONS_OF_A_REMOVAL) changedIn[barcode] = last;
  }

  const header = { part, version, digest, products: lines.length, storedBytes: Buffer.byteLength(text) };
  const row = { ...header, changedIn, reply: await compress({ ...header, text }) };
  await db.insert(offlineParts).values(row).onConflictDoUpdate({ target: offlineParts.part, set: row });
}

/** The gzipped reply for a part: whole, or only the lines that changed after version `since`. */
export async function readPart(db: Db, part: number, since?: number): Promise<Buffer | null> {
  const [stored] = await db.select().from(offlineParts).where(eq(offlineParts.part, part));
  if (!stored || since === undefined) return stored?.reply ?? null;

  const whole = await expand(stored.reply);
  const lines = linesByBarcode(whole.text);
  const changed = Object.entries(stored.changedIn).filter(([, version]) => version > since);
  return compress({ ...whole, text: joinLines(changed.map(([barcode]) => lines.get(barcode) ?? barcode)) });
}
