import { z } from 'zod';

import {
  message,
  messagesQuery,
  thread,
  threadInput,
  threadPage,
  threadRead,
  threadsQuery,
} from '../schemas/chat';
import { id, itemsOf } from '../schemas/common';
import type { Endpoint } from './endpoint';

const params = z.object({ id });

const threads = { method: 'GET', summary: 'Threads, the latest first', reply: itemsOf(thread) } as const;

const messages = {
  method: 'GET',
  summary: 'The messages numbered above `after`, in order',
  params,
  query: messagesQuery,
  reply: itemsOf(message),
} as const;

const read = {
  method: 'PUT',
  summary: 'Mark messages as read, up to `seq`',
  params,
  body: threadRead,
} as const;

export const chatEndpoints = {
  createThread: {
    method: 'POST',
    path: '/threads',
    summary: "Open a thread with a product's maker; 409 key_changed when that key is no longer theirs",
    access: 'shopper',
    body: threadInput,
    reply: thread,
  },
  getThreads: { ...threads, path: '/threads', access: 'shopper' },
  getMessages: { ...messages, path: '/threads/:id/messages', access: 'shopper' },
  readThread: { ...read, path: '/threads/:id/read', access: 'shopper' },
  getMakerThreads: {
    ...threads,
    path: '/maker/threads',
    access: 'maker',
    query: threadsQuery,
    reply: threadPage,
  },
  getMakerMessages: { ...messages, path: '/maker/threads/:id/messages', access: 'maker' },
  readMakerThread: { ...read, path: '/maker/threads/:id/read', access: 'maker' },
} as const satisfies Record<string, Endpoint>;
