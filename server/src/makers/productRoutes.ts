import { api, LIMITS } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { limitLockWaits } from '../database/database';
import type { Representative } from '../http/callers';
import { consumeRateLimit, type HourlyLimit } from '../http/rateLimit';
import { route } from '../http/route';
import { storePhoto } from '../products/photos';
import { pageUrlOf, presentProduct } from '../products/present';
import type { Editor } from '../products/writing';
import { claimProduct } from '../review/claims';
import { bodyLimitFor, readUploadedPhoto } from '../review/photos';
import { openDraft } from './drafts';
import { editableCells, factsOfEdit, saveEdit, withEdit } from './editing';
import { feedbackOn, reportedMistakes } from './feedback';
import { colleagueMailer } from './mailer';
import { linkChangeMail, uploadMail } from './mails';
import { searchOwnProducts } from './ownProducts';
import { pageChange } from './storeLinks';
import { importUpload } from './uploads';

export const PRODUCT_EDITS: HourlyLimit = { what: 'product edits', perHour: 1000 };
export const UPLOADS: HourlyLimit = { what: 'uploads', perHour: 60 };

export function makerProductRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  const mailColleagues = colleagueMailer(app);
  const editorOf = ({ makerId, email }: Representative): Editor => ({ makerId, author: email, at: clock() });

  route(app, api.getMakerProducts, ({ caller, query }) => searchOwnProducts(db, caller.makerId, query));

  route(app, api.getMakerProduct, async ({ caller, params }) => {
    const { record, needsReview } = await openDraft(db, caller.makerId, params.barcode);
    return {
      product: record.facts.name ? presentProduct(record) : null,
      cells: editableCells(record),
      needsReview,
    };
  });

  route(app, api.previewMakerProduct, async ({ caller, params, body }) => {
    const { record } = await openDraft(db, caller.makerId, params.barcode);
    const facts = { ...factsOfEdit(record, body.cells), updatedOn: clock().toISOString().slice(0, 10) };
    return presentProduct({ ...withEdit(record, facts), credits: ['maker', ...record.credits.slice(1)] });
  });

  route(
    app,
    api.editMakerProduct,
    async ({ caller, params: { barcode }, body }) => {
      await consumeRateLimit(db, clock(), PRODUCT_EDITS, caller.makerId);
      const photo = body.photo === undefined ? undefined : await readUploadedPhoto(body.photo);

      const link = await db.transaction(async (tx) => {
        await limitLockWaits(tx);
        const { record, needsReview } = await openDraft(tx, caller.makerId, barcode);
        const facts = factsOfEdit(record, body.cells);
        if (needsReview) return claimProduct(tx, editorOf(caller), { barcode, facts }, photo);

        await saveEdit(tx, barcode, facts, editorOf(caller));
        if (photo) await storePhoto(tx, barcode, photo, 'console');
        const edited = withEdit(record, facts);
        return pageChange({ barcode, name: edited.facts.name }, pageUrlOf(record), pageUrlOf(edited));
      });
      if (!link) return { outcome: 'inReview' as const };
      if (link.before !== link.after)
        await mailColleagues(caller, (to) => linkChangeMail(to, caller.email, link));
      return { outcome: 'saved' as const };
    },
    { bodyLimit: bodyLimitFor(LIMITS.photoBytes) },
  );

  route(
    app,
    api.uploadMakerProducts,
    async ({ caller, body }) => {
      await consumeRateLimit(db, clock(), UPLOADS, caller.makerId);
      const report = await importUpload(database, editorOf(caller), body);
      const changed = report.added + report.updated;
      // A file can change links, and colleagues hear of every changed link.
      if (body.confirm && changed > 0)
        await mailColleagues(caller, (to) => uploadMail(to, caller.email, changed));
      return report;
    },
    { bodyLimit: bodyLimitFor(LIMITS.uploadBytes) },
  );

  route(app, api.getMakerFeedback, async ({ caller, query }) => {
    const { items, next } = await searchOwnProducts(db, caller.makerId, query);
    return { items: await feedbackOn(db, clock(), items), next };
  });

  route(app, api.getMakerReports, async ({ caller }) => ({
    items: await reportedMistakes(db, caller.makerId),
  }));
}
