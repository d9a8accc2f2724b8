import { z } from 'zod';

import { alternative } from '../schemas/alternative';
import { barcodeInput, itemsOf } from '../schemas/common';
import type { Endpoint } from './endpoint';

export const alternativeEndpoints = {
  getAlternatives: {
    method: 'GET',
    path: '/products/:barcode/alternatives',
    summary: 'Products of the same category with a better Nutri-Score, best first',
    access: 'visitor',
    params: z.object({ barcode: barcodeInput }),
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(20).default(5) }),
    reply: itemsOf(alternative),
  },
} as const satisfies Record<string, Endpoint>;
