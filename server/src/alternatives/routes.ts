import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/httpError';
import { route } from '../http/route';
import { findAlternatives } from './queries';

export function alternativeRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;

  route(app, api.getAlternatives, async ({ params, query }) => {
    const items = await findAlternatives(database.db, clock(), params.barcode, query.limit);
    if (!items)
      throw new HttpError(404, 'product_unknown', 'The catalogue has no product with this barcode.');
    return { items };
  });
}
