import type { FastifyInstance } from 'fastify';

import { productRoutes } from './products/routes';
import { userRoutes } from './users/routes';

/** Each subject adds its own routes. */
export const SUBJECTS: ((app: FastifyInstance) => void | Promise<void>)[] = [productRoutes, userRoutes];
