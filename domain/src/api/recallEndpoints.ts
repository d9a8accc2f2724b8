import { z } from 'zod';

import { alertPage, alertRead, alertSettlement } from '../schemas/alert';
import { id, lineOfText } from '../schemas/common';
import { activeRecalls, recall, recallChanges, recallPage, recallScope } from '../schemas/recall';
import type { Endpoint } from './endpoint';

export const LONGEST_RECALL_SEARCH = 500;
export const MOST_ALERTS_PER_PAGE = 100;

const cursor = lineOfText(1000).optional();

export const recallEndpoints = {
  getRecalls: {
    method: 'GET',
    path: '/recalls',
    summary: 'Recall notices, newest first. `q` searches product, brand, shop, place and barcode',
    access: 'public',
    query: z.object({
      q: lineOfText(LONGEST_RECALL_SEARCH).default(''),
      scope: recallScope.default('all'),
      cursor,
    }),
    reply: recallPage,
  },
  getActiveRecalls: {
    method: 'GET',
    path: '/recalls/active',
    summary: 'Every barcode under an active recall. Answers 304 to a matching If-None-Match',
    access: 'public',
    reply: activeRecalls,
  },
  getRecallChanges: {
    method: 'GET',
    path: '/recalls/changes',
    summary: 'The notices that a phone keeps: those changed since `cursor`, or all of them',
    access: 'public',
    query: z.object({ cursor }),
    reply: recallChanges,
  },
  getRecall: {
    method: 'GET',
    path: '/recalls/:id',
    summary: 'One recall notice. An id may hold slashes, which are percent-encoded',
    access: 'visitor',
    params: z.object({ id: lineOfText(100) }),
    reply: recall,
  },
  getAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: "Recalls of the shopper's products, newest first. Without `limit`, all of them",
    access: 'shopper',
    query: z.object({ limit: z.coerce.number().int().min(1).max(MOST_ALERTS_PER_PAGE).optional(), cursor }),
    reply: alertPage,
  },
  readAlert: {
    method: 'PUT',
    path: '/alerts/:id/read',
    summary: 'Mark an alert as read',
    access: 'shopper',
    params: z.object({ id }),
    body: alertRead,
  },
  settleAlert: {
    method: 'PUT',
    path: '/alerts/:id/outcome',
    summary: 'Settle an alert, or reopen it with a null outcome. Either marks it as read',
    access: 'shopper',
    params: z.object({ id }),
    body: alertSettlement,
  },
} as const satisfies Record<string, Endpoint>;
