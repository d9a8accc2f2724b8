import { z } from 'zod';

import { barcodeInput, id, itemsOf, revisionQuery } from '../schemas/common';
import { listItem, listItemInput, listLineInput, listName } from '../schemas/list';
import type { Endpoint } from './endpoint';

const item = {
  path: '/lists/:list/items/:barcode',
  access: 'shopper',
  params: z.object({ list: listName, barcode: barcodeInput }),
} as const;

const line = {
  path: '/lists/:list/lines/:id',
  access: 'shopper',
  params: z.object({ list: listName, id }),
} as const;

export const listEndpoints = {
  getLists: {
    method: 'GET',
    path: '/lists',
    summary: 'The items of both lists',
    access: 'shopper',
    reply: itemsOf(listItem),
  },
  putListItem: {
    ...item,
    method: 'PUT',
    summary: 'Put a product on a list, or change it; 409 list_full past 1,000 items',
    body: listItemInput,
  },
  deleteListItem: { ...item, method: 'DELETE', summary: 'Take a product off a list', query: revisionQuery },
  putListLine: {
    ...line,
    method: 'PUT',
    summary: 'Put a line of text on a list, or change it; 409 list_full past 1,000 items',
    body: listLineInput,
  },
  deleteListLine: { ...line, method: 'DELETE', summary: 'Take a line off a list', query: revisionQuery },
} as const satisfies Record<string, Endpoint>;
