import { setImmediate } from 'node:timers/promises';

import { getJobStatus } from '@/rules/assistant/jobs';
import { openRuntime, type Runtime } from '@/store/runtime';
import { SHARING_PURPOSES } from '@/types/settings';

import { fakeEntitlements } from './fakes/entitlements';
import { testPorts } from './testPorts';

type TestPorts = ReturnType<typeof createPremiumPorts>;

export function createPremiumPorts() {
  return testPorts({ entitlements: fakeEntitlements(true) });
}

export function getJobs({ assistant }: Runtime) {
  return assistant.jobs.getState().jobs;
}

export function getJobStatuses(app: Runtime) {
  return getJobs(app).map((job) => getJobStatus(job, app.assistant.preconditions.getState()));
}

export async function waitUntil(condition: () => boolean) {
  do await setImmediate();
  while (!condition());
}

export function waitForJobs(app: Runtime) {
  return waitUntil(() => !getJobStatuses(app).includes('pending'));
}

export async function emitForeground(app: Runtime) {
  await app.lifecycle.foreground.emit();
  await waitForJobs(app);
}

/** Opens the runtime for a user who has consented to every sharing purpose. */
export async function openApp(ports: TestPorts = createPremiumPorts()) {
  const runtime = await openRuntime(ports);
  await runtime.settings
    .getState()
    .change({ onboarded: true, sharingAgreed: [...SHARING_PURPOSES] });
  return { ...runtime, ports };
}

/** Reopens the stored data of `app` with a new API mock and a network that is online. */
export async function restartApp(app: { ports: TestPorts }) {
  await setImmediate();
  const { api, network } = createPremiumPorts();
  const ports = { ...app.ports, api, network };
  const runtime = await openRuntime(ports);
  await emitForeground(runtime);
  return { ...runtime, ports };
}

/** Makes the next call of `mock` hang. The returned function resolves it with `response`. */
export function deferResponse<Response>(mock: jest.MockInstance<Promise<Response>, never>) {
  let resolveCall: (response: Response) => void;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async (response: Response) => {
    resolveCall(response);
    await setImmediate();
  };
}
