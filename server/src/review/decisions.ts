import type { Cells, Corrections } from '@scanner/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import type { Mail } from '../dependencies';
import { HttpError } from '../http/httpError';
import { factsOfEdit, readRecord, saveEdit, withoutFormerPage } from '../makers/editing';
import { outcomeMail } from '../makers/mails';
import { liveRepresentatives } from '../makers/signIn';
import { makers, representatives } from '../makers/tables';
import type { Layer } from '../products/facts';
import { storePhoto } from '../products/photos';
import { products } from '../products/tables';
import { addApprovedSubmission, authorsOf, type Editor } from '../products/writing';
import { deleteRatingsOf } from '../ratings/votes';
import type { Settings } from '../settings';
import { enrolApplicant } from './applications';
import { submittedFacts } from './ownSubmissions';
import { isWaiting, submissionUnknown } from './queue';
import { productUnknown } from './submissions';
import { type Submission, submissions } from './tables';

export interface Reviewer {
  /** Who `product show` names for a correction. */
  author: string;
  at: Date;
  settings: Settings;
}

/** Deleting first makes the second of two simultaneous decisions fail. */
async function take(tx: Db, id: string): Promise<Submission> {
  const [item] = await tx
    .delete(submissions)
    .where(and(eq(submissions.id, id), isWaiting))
    .returning();
  if (!item) throw submissionUnknown();
  return item as Submission;
}

async function publishPhoto(
  tx: Db,
  { barcode, jpeg, photoDigest }: Submission,
  layer: Layer,
): Promise<boolean> {
  return (
    barcode !== null &&
    jpeg !== null &&
    photoDigest !== null &&
    storePhoto(tx, barcode, { jpeg, digest: photoDigest }, layer)
  );
}

/** It ranks with the maker's own edits, but neither credits a maker nor links the product to one. */
async function correctProduct(tx: Db, barcode: string, cells: Cells, reviewer: Reviewer): Promise<void> {
  const record = await readRecord(tx, barcode);
  if (!record) throw productUnknown();
  const facts = sql`${JSON.stringify(factsOfEdit(record, cells))}::text::jsonb`;
  await tx.execute(
    sql`update products set console_facts = coalesce(console_facts, '{}') || ${facts},
        console_authors = coalesce(console_authors, '{}') || ${authorsOf(facts, reviewer)}
      where barcode = ${barcode} and ${facts} <> '{}'`,
  );
}

async function grantClaim(tx: Db, claim: Submission<'claim'>, leaveOut: string[], at: Date): Promise<void> {
  const { makerId, content } = claim;
  const editor: Editor = {
    makerId,
    author: content.email,
    at,
    fromFile: claim.barcode === null || undefined,
  };
  for (const { barcode, facts } of content.rows) {
    if (leaveOut.includes(barcode)) continue;
    await saveEdit(tx, barcode, withoutFormerPage(await readRecord(tx, barcode), makerId, facts), editor);
    await publishPhoto(tx, claim, 'console');
  }
}

async function publish(
  tx: Db,
  item: Submission,
  corrections: Corrections,
  reviewer: Reviewer,
): Promise<void> {
  switch (item.kind) {
    case 'product': {
      const fields = { ...item.content, ...corrections.product };
      await addApprovedSubmission(tx, item.barcode, submittedFacts(fields, item.submittedAt));
      if (fields.photo !== 'none') await publishPhoto(tx, item, 'shopper');
      return;
    }
    case 'photo':
      if (await publishPhoto(tx, item, 'shopper')) return;
      throw new HttpError(
        409,
        'photo_exists',
        'The product has since got another photo, or has been removed.',
      );
    case 'report':
      if (corrections.report) await correctProduct(tx, item.barcode, corrections.report, reviewer);
      await tx.insert(submissions).values({ ...item, userId: null, approvedAt: reviewer.at });
      return;
    case 'application':
      return enrolApplicant(tx, { ...item.content, ...corrections.application });
    case 'claim':
      return grantClaim(tx, item, corrections.claim?.leaveOut ?? [], reviewer.at);
  }
}

/** Makers and applicants are told the outcome. Shoppers have no address. */
async function mailAbout(
  tx: Db,
  item: Submission,
  isApproved: boolean,
  settings: Settings,
): Promise<Mail | undefined> {
  const { kind, content, makerId } = item;
  if (kind === 'application')
    return outcomeMail(content, { kind, isApproved, makerName: content.name }, settings);
  if (kind !== 'claim') return undefined;
  const [author] = await liveRepresentatives(tx, eq(representatives.email, content.email));
  const [maker] = await tx.select().from(makers).where(eq(makers.id, makerId));
  return author && maker && outcomeMail(author, { kind, isApproved, makerName: maker.name }, settings);
}

/** Returns the mail to send once the transaction has committed. */
export async function approve(
  tx: Db,
  id: string,
  reviewer: Reviewer,
  corrections: Corrections = {},
): Promise<Mail | undefined> {
  const item = await take(tx, id);
  await publish(tx, item, corrections, reviewer);
  return mailAbout(tx, item, true, reviewer.settings);
}

/** Returns the mail to send once the transaction has committed. */
export async function reject(tx: Db, id: string, reviewer: Reviewer): Promise<Mail | undefined> {
  const item = await take(tx, id);
  if (
    item.kind === 'product' &&
    item.userId &&
    (await tx.$count(products, eq(products.barcode, item.barcode))) === 0
  ) {
    await deleteRatingsOf(tx, item.barcode, item.userId);
  }
  return mailAbout(tx, item, false, reviewer.settings);
}
