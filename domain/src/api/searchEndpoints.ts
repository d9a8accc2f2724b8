import { z } from 'zod';

import { itemsOf, lineOfText } from '../schemas/common';
import { productPreview } from '../schemas/product';
import { SEARCH_LIMITS } from '../search/query';
import type { Endpoint } from './endpoint';

export const searchEndpoints = {
  searchProducts: {
    method: 'GET',
    path: '/search',
    summary: 'Verified products by name, brand, maker, format or barcode, best first',
    access: 'public',
    query: z.object({ q: lineOfText(SEARCH_LIMITS.length), cursor: z.string().max(100).optional() }),
    reply: itemsOf(productPreview).extend({ next: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
