import cors from '@fastify/cors';
import { setTimeout as wait } from 'node:timers/promises';

import { modelServer } from '@tumwell/backend/adapters/modelServer';
import { createPostgresCatalogue } from '@tumwell/backend/adapters/postgres/catalogue';
import { ApiError } from '@tumwell/backend/api/errors';
import { buildServer } from '@tumwell/backend/core/server';
import {
  DATABASE_SETTINGS,
  HTTP_SETTINGS,
  MODEL_SETTINGS,
  readSettings,
} from '@tumwell/backend/core/settings';
import { API_LIMITS } from '@tumwell/common/wire';

import { type DevServerStatus, pathOf, STATUS_PATH } from './contract';
import { SAMPLE_PRODUCTS, sampleCatalogue } from './sampleProducts';
import { standInModel } from './standInModel';

export interface DevServer {
  url: string;
  status: DevServerStatus;
  close(): Promise<void>;
}

/**
 * Starts the real server, with a stand-in model unless `env.MODEL_URL` is set, and the sample
 * products unless `env.DATABASE_URL` is set. The timeout switch responds after `timeoutMs`.
 */
export async function startDevServer(
  env: NodeJS.Dict<string>,
  timeoutMs: number = API_LIMITS.timeoutMs
): Promise<DevServer> {
  const { HOST: host, PORT: port, RATE_LIMIT } = readSettings(HTTP_SETTINGS, env);
  const model = env.MODEL_URL ? modelServer(readSettings(MODEL_SETTINGS, env)) : undefined;
  const catalogue = env.DATABASE_URL
    ? createPostgresCatalogue(readSettings(DATABASE_SETTINGS, env).DATABASE_URL)
    : undefined;
  const status: DevServerStatus = {
    model: model ? `${env.MODEL_NAME}` : 'stand-in',
    catalogue: catalogue ? 'PostgreSQL' : 'sample products',
    samples: catalogue
      ? []
      : Object.values(SAMPLE_PRODUCTS).map(({ code, name }) => ({ code, name })),
  };

  const app = await buildServer({
    model: model ?? standInModel,
    catalogue: catalogue ?? sampleCatalogue,
    requestsPerMinute: RATE_LIMIT,
  });
  await app.register(cors);
  app.get(STATUS_PATH, () => status);
  app.all(`${pathOf('error')}/*`, () => Promise.reject(new ApiError('internal')));
  app.all(`${pathOf('timeout')}/*`, async () => {
    await wait(timeoutMs, undefined, { ref: false });
    throw new ApiError('modelTimeout');
  });

  const url = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return app.listen({ host, port: 0 });
  });
  return {
    url,
    status,
    async close() {
      app.server.closeAllConnections();
      await app.close();
    },
  };
}
