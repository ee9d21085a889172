import { SAVE_FAILED } from '@/config/messages';
import { ApiError } from '@/services/ports/api';
import { eraseEverything } from '@/store/yourData/eraseEverything';
import {
  createPremiumPorts,
  deferResponse,
  emitForeground,
  getJobs,
  getJobStatuses,
  openApp,
  restartApp,
  waitForJobs,
} from '@tumwell/test/support/assistantApp';
import { PRODUCT } from '@tumwell/test/support/fakes/api';
import { testPorts } from '@tumwell/test/support/testPorts';

import { JOBS_KEY } from '../jobStore';

function enqueueLookup(app, code = PRODUCT.code) {
  app.assistant.jobs.getState().enqueueJob({ kind: 'barcode', code });
}

test('a job enqueued offline is sent on reconnection', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  enqueueLookup(app);
  expect(app.ports.api.findProduct).not.toHaveBeenCalled();

  app.ports.network.setOnline(true);
  await waitForJobs(app);

  expect(getJobs(app)).toMatchObject([{ result: PRODUCT }]);
});

test('a queued job survives a restart', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  enqueueLookup(app);

  const restarted = await restartApp(app);

  expect(getJobs(restarted)).toMatchObject([{ result: PRODUCT }]);
});

test('a completed job is not sent again after a restart', async () => {
  const app = await openApp();
  enqueueLookup(app);
  await waitForJobs(app);

  const restarted = await restartApp(app);

  expect(restarted.ports.api.findProduct).not.toHaveBeenCalled();
  expect(getJobStatuses(restarted)).toEqual(['completed']);
});

test('equal requests are deduplicated', async () => {
  const app = await openApp();
  enqueueLookup(app);
  enqueueLookup(app);
  await waitForJobs(app);

  expect(app.ports.api.findProduct).toHaveBeenCalledTimes(1);
});

test('a failed job does not block the next one', async () => {
  const app = await openApp();
  app.ports.api.findProduct.mockRejectedValueOnce(new ApiError('serverError'));
  enqueueLookup(app, '11111111');
  enqueueLookup(app, '22222222');
  await waitForJobs(app);

  expect(getJobStatuses(app)).toEqual(['serverError', 'completed']);
});

test.each([
  ['timeout', 3],
  ['serverError', 3],
  ['clientError', 1],
  ['notFound', 1],
] as const)('a %s failure gets %i automatic attempts', async (failure, expectedAttempts) => {
  const app = await openApp();
  app.ports.api.findProduct.mockRejectedValue(new ApiError(failure));
  enqueueLookup(app);
  await waitForJobs(app);
  for (let index = 0; index < 5; index += 1) await emitForeground(app);

  expect(app.ports.api.findProduct).toHaveBeenCalledTimes(expectedAttempts);
});

test('a barcode lookup needs neither premium nor consent', async () => {
  const app = await openApp(testPorts());
  await app.settings.getState().change({ sharingAgreed: [] });
  enqueueLookup(app);
  await waitForJobs(app);

  expect(getJobStatuses(app)).toEqual(['completed']);
});

test('a premium job is held for a free user', async () => {
  const app = await openApp(testPorts());
  await app.assistant.chat.getState().sendQuestion('How was my week?');

  expect(getJobStatuses(app)).toEqual(['needsPremium']);
});

test('a job still runs when the queue cannot be persisted', async () => {
  const app = await openApp();
  jest.spyOn(app.ports.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  enqueueLookup(app);
  await waitForJobs(app);

  expect(getJobStatuses(app)).toEqual(['completed']);
});

test('a snackbar says when the queue cannot be persisted', async () => {
  const app = await openApp();
  jest.spyOn(app.ports.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  enqueueLookup(app);
  await waitForJobs(app);

  expect(app.snacks.getState().snack).toEqual({ message: SAVE_FAILED });
});

test('corrupt queue data does not prevent start-up', async () => {
  const ports = createPremiumPorts();
  await ports.storage.setItem(JOBS_KEY, '[{"kind":"bar');

  expect(getJobs(await openApp(ports))).toEqual([]);
});

test('delete all removes the persisted queue', async () => {
  const app = await openApp();
  enqueueLookup(app);

  await eraseEverything(app);

  expect(await app.ports.storage.getItem(JOBS_KEY)).toBeNull();
});

test('a response that arrives after delete all is discarded', async () => {
  const app = await openApp();
  const sendResponse = deferResponse(app.ports.api.findProduct);
  enqueueLookup(app);

  await eraseEverything(app);
  await sendResponse(PRODUCT);

  expect(getJobs(app)).toEqual([]);
});
