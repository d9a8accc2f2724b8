import { z } from 'zod';

import { barcodeInput, id } from '../schemas/common';
import {
  listChanges,
  listItemInput,
  listItemPatch,
  listLineInput,
  listLinePatch,
  listName,
  listRemovalQuery,
} from '../schemas/list';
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
    summary: 'The items of both lists, or with `since` only what changed, and the household',
    access: 'shopper',
    query: z.object({ since: z.coerce.number().pipe(z.int().nonnegative()).optional() }),
    reply: listChanges,
  },
  putListItem: {
    ...item,
    method: 'PUT',
    summary: 'Put a product on a list, or change it; 409 list_full past 1,000 items',
    body: listItemInput,
  },
  patchListItem: {
    ...item,
    method: 'PATCH',
    summary: 'Change some fields of a product that is still on the list',
    body: listItemPatch,
  },
  deleteListItem: {
    ...item,
    method: 'DELETE',
    summary: 'Take a product off a list',
    query: listRemovalQuery,
  },
  putListLine: {
    ...line,
    method: 'PUT',
    summary: 'Put a line of text on a list, or change it; 409 list_full past 1,000 items',
    body: listLineInput,
  },
  patchListLine: {
    ...line,
    method: 'PATCH',
    summary: 'Change some fields of a line that is still on the list',
    body: listLinePatch,
  },
  deleteListLine: { ...line, method: 'DELETE', summary: 'Take a line off a list', query: listRemovalQuery },
} as const satisfies Record<string, Endpoint>;
