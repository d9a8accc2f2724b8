import { api, id, LIMITS } from '@scanner/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Shopper } from '../http/callers';
import { HttpError } from '../http/httpError';
import { type HourlyLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { codeRoute } from '../makers/codeRoute';
import { redeemCode } from '../makers/codes';
import { prepareSheetReader } from '../products/queries';
import { saveApplication } from './applications';
import { operatorRoutes } from './operatorRoutes';
import { withOwnSubmissions } from './ownSubmissions';
import { bodyLimitFor, readSubmittedPhoto } from './photos';
import { reportMistake, type Sender, submitPhoto, submitProduct } from './submissions';

/** Low, because these codes are mailed to any address that is typed. */
export const APPLICATION_CODES: HourlyLimit = { what: 'application codes from one address', perHour: 20 };

const photoParams = z.object({ id, digest: z.string().regex(/^[\da-f]+$/) });

export function reviewRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  const sheetReader = prepareSheetReader(db);
  const withPhoto = { bodyLimit: bodyLimitFor(LIMITS.photoBytes) };
  const senderOf = ({ userId }: Shopper, request: FastifyRequest): Sender => ({
    userId,
    network: networkOf(request),
    now: clock(),
  });

  route(
    app,
    api.submitProduct,
    async ({ body, caller, request }) => {
      await submitProduct(db, senderOf(caller, request), body);
      const { items } = await sheetReader.read([body.barcode], null, clock());
      const [sheet] = await withOwnSubmissions(db, caller.userId, items);
      if (!sheet?.product) throw new HttpError(404, 'product_unknown', 'This submission has been rejected.');
      return { ...sheet, ...sheet.product };
    },
    withPhoto,
  );

  route(
    app,
    api.submitPhoto,
    ({ caller, request, params, body }) =>
      submitPhoto(db, senderOf(caller, request), params.barcode, body.photo),
    withPhoto,
  );

  route(app, api.reportMistake, ({ caller, request, params, body }) =>
    reportMistake(db, senderOf(caller, request), params.barcode, body),
  );

  codeRoute(app, {
    endpoint: api.applicationCode,
    purpose: 'application',
    limit: APPLICATION_CODES,
    addressee: () => Promise.resolve({}),
  });

  route(app, api.applyAsMaker, async ({ body: { code, deviceId, ...application }, request }) => {
    const context = { purpose: 'application', network: networkOf(request), now: clock() } as const;
    const { language } = await redeemCode(db, context, { email: application.email, code, deviceId });
    await saveApplication(db, clock(), { ...application, language });
  });

  operatorRoutes(app);

  app.get<{ Params: z.output<typeof photoParams> }>(
    '/submissions/:id/:digest.jpg',
    { schema: { summary: 'A picture that waits for review', security: [], params: photoParams } },
    async ({ params }, reply) => {
      const jpeg = await readSubmittedPhoto(db, params.id, params.digest);
      if (!jpeg) throw new HttpError(404, 'photo_unknown', 'No such photo. It may have been reviewed.');
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );
}
