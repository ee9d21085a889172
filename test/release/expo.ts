import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { EXPO_CLI, OFFLINE } from '@tumwell/dev/expo';

export const ROOT = join(__dirname, '../..');

export function expo(workspace: string, args: string[]) {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: join(ROOT, workspace),
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production', JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
