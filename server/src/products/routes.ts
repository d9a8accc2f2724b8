import { api, barcodeInput, type ProductSheet, type SheetLookup } from '@scanner/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { HttpError, unauthorized } from '../http/httpError';
import { route } from '../http/route';
import { bearerTokenHash } from '../http/tokens';
import { withOwnSubmissions } from '../review/ownSubmissions';
import { readPhoto, readThumbnail } from './photos';
import { prepareSheetReader } from './queries';

const photoParams = z.object({ barcode: barcodeInput, digest: z.string().regex(/^[\da-f]+$/) });

const PHOTO_ROUTES = [
  { path: '/photos/:barcode/:digest.jpg', summary: "The picture at a sheet's photoUrl", read: readPhoto },
  {
    path: '/photos/:barcode/small/:digest.jpg',
    summary: 'The picture at its thumbnailUrl',
    read: readThumbnail,
  },
];

export function productRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const readSheets = prepareSheetReader(database.db);

  async function lookUp(barcodes: string[], request: FastifyRequest): Promise<SheetLookup[]> {
    const tokenHash = bearerTokenHash(request);
    const { viewerId, items } = await readSheets(barcodes, tokenHash, clock());
    if (tokenHash !== null && viewerId === null) throw unauthorized();
    return withOwnSubmissions(database.db, viewerId, items);
  }

  async function sheetOf(barcode: string, request: FastifyRequest): Promise<ProductSheet> {
    const [{ product, ...recallCheck }] = (await lookUp([barcode], request)) as [SheetLookup];
    // Copying so many fields with a spread was a visible part of this route's time.
    if (product) return Object.assign(product, recallCheck);
    throw new HttpError(404, 'product_unknown', 'The catalogue has no product with this barcode.', {
      details: recallCheck,
    });
  }

  route(app, api.getSheet, ({ params, request }) => sheetOf(params.barcode, request), {
    checksOwnToken: true,
  });

  route(
    app,
    api.lookUpSheets,
    async ({ body, request }) => ({ items: await lookUp(body.barcodes, request) }),
    {
      checksOwnToken: true,
    },
  );

  // An image tag sends no token.
  for (const { path, summary, read } of PHOTO_ROUTES) {
    app.get<{ Params: z.output<typeof photoParams> }>(
      path,
      { schema: { summary, security: [], params: photoParams } },
      async ({ params }, reply) => {
        const jpeg = await read(database.db, params.barcode, params.digest);
        if (!jpeg) throw new HttpError(404, 'photo_unknown', 'No such photo. It may have been replaced.');
        return reply
          .type('image/jpeg')
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(jpeg);
      },
    );
  }
}
