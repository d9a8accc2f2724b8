import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A reply that many phones ask for, serialised and compressed once. */
export interface PreparedJson {
  json: Buffer;
  gzipped: Buffer;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const json = Buffer.from(JSON.stringify(value));
  return { json, gzipped: await promisify(gzip)(json) };
}

export function sendPrepared(reply: FastifyReply, { json, gzipped }: PreparedJson): FastifyReply {
  reply.type(JSON_TYPE).header('vary', 'accept-encoding');
  if (!new Negotiator(reply.request).encoding(['gzip'])) return reply.send(json);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
