import { runCommand } from '@tumwell/backend/core/command';

import { runExpo } from './expo';
import { startDevServer } from './server/devServer';

runCommand(async () => {
  const { url, status } = await startDevServer(process.env);
  console.log(`Server: ${url} (model: ${status.model}; catalogue: ${status.catalogue})`);
  runExpo(['start', '--web', ...process.argv.slice(2)], {
    BROWSER: 'none',
    EXPO_PUBLIC_DEV_SERVER_PORT: new URL(url).port,
  });
});
