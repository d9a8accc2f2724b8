import { api, barcodeInput } from '@scanner/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { HttpError, unauthorized } from '../http/httpError';
import { route } from '../http/route';
import { bearerTokenHash } from '../http/tokens';
import { JSON_TYPE } from '../recalls/preparedJson';
import { withOwnSubmissions } from '../review/ownSubmissions';
import { readPhoto, readThumbnail } from './photos';
import { prepareSheetReader } from './queries';
import { createReplyCache } from './replyCache';

const photoParams = z.object({ barcode: barcodeInput, digest: z.string().regex(/^[\da-f]+$/) });

const PHOTO_ROUTES = [
  { path: '/photos/:barcode/:digest.jpg', summary: "The picture at a sheet's photoUrl", read: readPhoto },
  {
    path: '/photos/:barcode/small/:digest.jpg',
    summary: 'The picture at its thumbnailUrl',
    read: readThumbnail,
  },
];

function assertKnownToken(tokenHash: string | null, viewerId: string | null): void {
  if (tokenHash !== null && viewerId === null) throw unauthorized();
}

export function productRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const sheets = prepareSheetReader(database.db);
  const replies = createReplyCache();

  async function sheetJson(barcode: string, request: FastifyRequest, reply: FastifyReply): Promise<string> {
    const tokenHash = bearerTokenHash(request);
    const row = await sheets.readRow(barcode, tokenHash);
    assertKnownToken(tokenHash, row.viewerId);
    const cached = replies.get(barcode, row.source);
    if (cached) return cached;

    const lookup = await sheets.present(row, clock());
    const [{ product, ...recallCheck } = lookup] = await withOwnSubmissions(database.db, row.viewerId, [
      lookup,
    ]);
    if (!product) {
      throw new HttpError(404, 'product_unknown', 'The catalogue has no product with this barcode.', {
        details: recallCheck,
      });
    }
    // Copying so many fields with a spread was a visible part of this route's time.
    const json = reply.serialize(Object.assign(product, recallCheck)) as string;
    // A submission is its sender's alone, and what a recall says depends on the day.
    if (lookup.product && lookup.recalls.length + lookup.possibleRecalls.length === 0)
      replies.set(barcode, row.source, json);
    return json;
  }

  route(
    app,
    api.getSheet,
    async ({ params, request, reply }) =>
      reply.type(JSON_TYPE).send(await sheetJson(params.barcode, request, reply)),
    { checksOwnToken: true },
  );

  route(
    app,
    api.lookUpSheets,
    async ({ body, request }) => {
      const tokenHash = bearerTokenHash(request);
      const { viewerId, items } = await sheets.read(body.barcodes, tokenHash, clock());
      assertKnownToken(tokenHash, viewerId);
      return { items: await withOwnSubmissions(database.db, viewerId, items) };
    },
    { checksOwnToken: true },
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
