import { api, type ProductSheet, type SheetLookup } from '@scanner/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal, unauthorized } from '../http/refusal';
import { route } from '../http/route';
import { bearerTokenHash } from '../http/tokens';
import { prepareSheetReader } from './queries';

export function productRoutes(app: FastifyInstance): void {
  const { database, clock } = app.parts;
  const readSheets = prepareSheetReader(database.db);

  async function lookUp(barcodes: string[], request: FastifyRequest): Promise<SheetLookup[]> {
    const tokenHash = bearerTokenHash(request);
    const { viewerId, items } = await readSheets(barcodes, tokenHash, clock());
    if (tokenHash !== null && viewerId === null) throw unauthorized();
    return items;
  }

  async function sheetOf(barcode: string, request: FastifyRequest): Promise<ProductSheet> {
    const [{ product, ...recallCheck }] = (await lookUp([barcode], request)) as [SheetLookup];
    if (product) return { ...product, ...recallCheck };
    throw new Refusal(404, 'product_unknown', 'The catalogue has no product with this barcode.', {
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
}
