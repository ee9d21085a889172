import { type ChildProcess, spawn } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line on the development entry, offline, and exits when it does. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: __dirname,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => expo.kill());
  return expo.on('exit', (code) => process.exit(code ?? 1));
}
