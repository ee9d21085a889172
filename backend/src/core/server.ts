import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

import { API_LIMITS } from '@tumwell/common/wire';

import { ApiError, sendError } from '../api/errors';
import type { Catalogue, Model } from '../api/ports';
import { addAssistantRoutes } from '../api/routes/assistant';
import { addProductRoutes } from '../api/routes/products';

export interface ServerOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  model: Model;
  catalogue: Catalogue;
  /** The limit per client IP address, across all routes except `/health`. */
  requestsPerMinute: number;
}

/** Fits a `message` and a `summary` of the maximum length with every character escaped. */
const MAX_JSON_BYTES = 64 * 1024;

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { model, catalogue, requestsPerMinute, ...fastifyOptions } = options;
  const app = Fastify({
    ...fastifyOptions,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: API_LIMITS.timeoutMs,
    frameworkErrors: sendError,
    // Fastify's default request log contains the URL, and therefore the barcode.
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) })
  );
  app.addHook('onClose', async () => catalogue.close?.());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(new ApiError('notFound')));
  app.removeContentTypeParser('text/plain');
  await app.register(rateLimit, { max: requestsPerMinute, timeWindow: '1 minute' });

  app.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, () => ({ status: 'ok' }));
  addAssistantRoutes(app, model);
  addProductRoutes(app, catalogue);
  return app;
}
