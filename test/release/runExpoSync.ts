import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { EXPO_CLI, OFFLINE } from '@tumwell/dev/expo';

export const ROOT_DIRECTORY = join(__dirname, '../..');

export function runExpoSync(projectDirectory: string, args: string[]) {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production', JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
