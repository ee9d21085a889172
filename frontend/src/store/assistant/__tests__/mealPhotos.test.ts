import { ApiError } from '@/services/ports/api';
import type { Runtime } from '@/store/runtime';
import { eraseEverything } from '@/store/yourData/eraseEverything';
import {
  emitForeground,
  getJobs,
  getJobStatuses,
  openApp,
  restartApp,
  waitForJobs,
} from '@tumwell/test/support/assistantApp';
import { meal } from '@tumwell/test/support/entries';
import { ANALYSIS } from '@tumwell/test/support/fakes/api';

const SOURCE_URI = 'file:///lunch.jpg';

async function saveMealWithPhoto(app: Runtime) {
  const photoUri = await app.assistant.photos.savePhoto(SOURCE_URI);
  const entry = { ...meal('2027-01-07T12:00'), photoUri };
  await app.diary.save(entry);
  return entry;
}

async function analysePhoto(app: Runtime, photoUri: string) {
  app.assistant.jobs.getState().enqueueJob({ kind: 'photo', photoUri });
  await waitForJobs(app);
}

test('a failed analysis loses neither the photo nor the meal', async () => {
  const app = await openApp();
  app.ports.api.analyseMeal.mockRejectedValue(new ApiError('serverError'));
  const entry = await saveMealWithPhoto(app);
  await analysePhoto(app, entry.photoUri);

  const restarted = await restartApp(app);

  expect(await restarted.assistant.photos.findMeal(entry.photoUri)).toEqual(entry);
  expect(restarted.ports.photos.files.get(entry.photoUri)).toBe(SOURCE_URI);
});

test('a queued photo whose meal was never saved is analysed after a restart', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  await analysePhoto(app, await app.assistant.photos.savePhoto(SOURCE_URI));

  const restarted = await restartApp(app);

  expect(getJobs(restarted)).toMatchObject([{ result: ANALYSIS }]);
  expect(restarted.ports.photos.files.size).toBe(1);
});

test('a missing photo file fails the job with storageError', async () => {
  const app = await openApp();

  await analysePhoto(app, 'missing.jpg');

  expect(getJobStatuses(app)).toEqual(['storageError']);
});

test("a deleted meal's photo remains available to Undo", async () => {
  const app = await openApp();
  const entry = await saveMealWithPhoto(app);
  const restarted = await restartApp(app);

  await restarted.diary.remove(entry);
  await emitForeground(restarted);

  expect(restarted.ports.photos.files.size).toBe(1);
});

test("a deleted meal's photo is deleted at the next launch", async () => {
  const app = await openApp();
  await app.diary.remove(await saveMealWithPhoto(app));

  const restarted = await restartApp(app);

  expect(restarted.ports.photos.files.size).toBe(0);
});

test('discarding an unsaved meal cancels its analysis job', async () => {
  const app = await openApp();
  const photoUri = await app.assistant.photos.savePhoto(SOURCE_URI);
  await analysePhoto(app, photoUri);

  await app.assistant.photos.cancelOrphanedJob(photoUri);

  expect(getJobs(app)).toEqual([]);
});

test('delete all removes every photo', async () => {
  const app = await openApp();
  await saveMealWithPhoto(app);

  await eraseEverything(app);

  expect(app.ports.photos.files.size).toBe(0);
});
