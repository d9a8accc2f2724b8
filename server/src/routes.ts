import type { FastifyInstance } from 'fastify';

import { alertRoutes } from './alerts/routes';
import { alternativeRoutes } from './alternatives/routes';
import { chatRoutes } from './chat/routes';
import { healthRoutes } from './health/routes';
import { householdRoutes } from './households/routes';
import { linkRoutes } from './links/routes';
import { listRoutes } from './lists/routes';
import { makerRoutes } from './makers/routes';
import { offlineRoutes } from './offline/routes';
import { productRoutes } from './products/routes';
import { ratingRoutes } from './ratings/routes';
import { recallRoutes } from './recalls/routes';
import { reviewRoutes } from './review/routes';
import { scanRoutes } from './scans/routes';
import { searchRoutes } from './search/routes';
import { shareRoutes } from './shares/routes';
import { socketRoutes } from './socket/routes';
import { userRoutes } from './users/routes';

/** Each subject adds its own routes. */
export const ROUTE_PLUGINS: ((app: FastifyInstance) => void | Promise<void>)[] = [
  healthRoutes,
  userRoutes,
  productRoutes,
  alternativeRoutes,
  recallRoutes,
  scanRoutes,
  searchRoutes,
  offlineRoutes,
  ratingRoutes,
  listRoutes,
  householdRoutes,
  alertRoutes,
  shareRoutes,
  makerRoutes,
  reviewRoutes,
  chatRoutes,
  socketRoutes,
  linkRoutes,
];
