import { z } from 'zod';

import { offlinePart } from '../offline/parts';
import { instant } from '../schemas/common';
import type { Endpoint } from './endpoint';

const counter = z.coerce.number().pipe(z.int32().nonnegative());

export const offlineEndpoints = {
  getOfflineCatalogue: {
    method: 'GET',
    path: '/offline-catalogue',
    summary: 'The parts of the offline catalogue. There are none until it is built',
    access: 'public',
    reply: z.object({
      builtAt: instant.nullable(),
      parts: z.array(offlinePart.extend({ downloadBytes: z.int() })),
    }),
  },
  getOfflinePart: {
    method: 'GET',
    path: '/offline-catalogue/:part',
    summary: 'The products of one part, or what changed in it after version `since`',
    access: 'public',
    params: z.object({ part: counter }),
    query: z.object({ since: counter.optional() }),
    reply: offlinePart.extend({
      text: z.string().describe('One product a line. A line that is only a barcode removes that product'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
