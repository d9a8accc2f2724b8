import { api, id } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { HttpError } from '../http/httpError';
import { route } from '../http/route';
import { prepareSheetReader } from '../products/queries';
import { withOwnSubmissions } from './ownSubmissions';
import { PHOTO_BODY_BYTES, readSubmittedPhoto } from './photos';
import { submitProduct } from './submissions';

const photoParams = z.object({ id, digest: z.string().regex(/^[\da-f]+$/) });

export function reviewRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  const readSheets = prepareSheetReader(db);

  route(
    app,
    api.submitProduct,
    async ({ body, caller: { userId } }) => {
      await submitProduct(db, clock(), userId, body);
      const { items } = await readSheets([body.barcode], null, clock());
      const [sheet] = await withOwnSubmissions(db, userId, items);
      if (!sheet?.product) throw new HttpError(404, 'product_unknown', 'This submission has been rejected.');
      return { ...sheet, ...sheet.product };
    },
    { bodyLimit: PHOTO_BODY_BYTES },
  );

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
