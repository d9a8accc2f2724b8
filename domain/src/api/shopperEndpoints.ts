import { z } from 'zod';

import { id, instantInput, lineOfText } from '../schemas/common';
import { scanInput, scanPage, scanRestore, scanCountReply } from '../schemas/scan';
import { share, shareInput, shareLink } from '../schemas/share';
import { identity, user, userSettingsPatch } from '../schemas/user';
import type { Endpoint } from './endpoint';

const params = z.object({ id });

export const shopperEndpoints = {
  createIdentity: {
    method: 'POST',
    path: '/identity',
    summary: 'A new anonymous shopper',
    access: 'public',
    reply: identity,
  },
  getMe: { method: 'GET', path: '/me', summary: 'The shopper', access: 'shopper', reply: user },
  patchMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change settings',
    access: 'shopper',
    body: userSettingsPatch,
    reply: user,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the shopper and their data',
    access: 'shopper',
  },
  addScan: {
    method: 'POST',
    path: '/scans',
    summary: 'Record a scan. A known id, or the same code within 5 seconds, counts once',
    access: 'shopper',
    body: scanInput,
    reply: scanCountReply,
  },
  restoreScans: {
    method: 'POST',
    path: '/scans/restore',
    summary: "Give a new identity the phone's history and scan count",
    access: 'shopper',
    body: scanRestore,
    reply: scanCountReply,
  },
  getScans: {
    method: 'GET',
    path: '/scans',
    summary: 'History, newest first',
    access: 'shopper',
    query: z.object({ cursor: lineOfText(200).optional() }),
    reply: scanPage,
  },
  deleteScan: {
    method: 'DELETE',
    path: '/scans/:id',
    summary: 'Remove one scan from history; the count stays',
    access: 'shopper',
    params,
  },
  clearScans: {
    method: 'DELETE',
    path: '/scans',
    summary: 'Remove the scans made up to `until`, or all of them; the count stays',
    access: 'shopper',
    query: z.object({ until: instantInput.optional() }),
  },
  createShare: {
    method: 'POST',
    path: '/shares',
    summary: 'A link to a sheet, or to a snapshot of a list',
    access: 'shopper',
    body: shareInput,
    reply: shareLink,
  },
  getShare: {
    method: 'GET',
    path: '/shares/:token',
    summary: 'What a link shares; 410 share_expired after 30 days',
    access: 'visitor',
    params: z.object({ token: lineOfText(100) }),
    reply: share,
  },
} as const satisfies Record<string, Endpoint>;
