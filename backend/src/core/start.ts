import { runCommand } from './command';
import { buildServer } from './server';
import { DATABASE_SETTINGS, HTTP_SETTINGS, MODEL_SETTINGS, readSettings } from './settings';
import { modelServer } from '../adapters/modelServer';
import { createPostgresCatalogue } from '../adapters/postgres/catalogue';

runCommand(async () => {
  const settings = readSettings(
    { ...MODEL_SETTINGS, ...DATABASE_SETTINGS, ...HTTP_SETTINGS },
    process.env
  );
  const app = await buildServer({
    model: modelServer(settings),
    catalogue: createPostgresCatalogue(settings.DATABASE_URL),
    requestsPerMinute: settings.RATE_LIMIT,
    trustProxy: settings.TRUST_PROXY,
    logger: true,
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
});
