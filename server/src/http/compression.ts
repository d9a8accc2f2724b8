import fastifyCompress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** A smaller reply arrives in one round trip either way, and compressing a sheet costs more than making it. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
}
