import type { FastifyInstance } from 'fastify';

export function socketRoutes(_app: FastifyInstance): void {}
