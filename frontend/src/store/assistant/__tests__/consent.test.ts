import { sampleDiary } from '@tumwell/dev/sample/diary';
import {
  deferResponse,
  emitForeground,
  getJobStatuses,
  openApp,
  waitForJobs,
  waitUntil,
} from '@tumwell/test/support/assistantApp';

/** Enqueues a photo job, a chat job and a report job, in that order, without any consent. */
async function openAppWithBlockedJobs() {
  const app = await openApp();
  await app.settings.getState().change({ sharingAgreed: [] });
  await app.diary.addRecords(sampleDiary(app.ports.clock, 10));
  const photoUri = await app.assistant.photos.savePhoto('file:///lunch.jpg');
  app.assistant.jobs.getState().enqueueJob({ kind: 'photo', photoUri });
  await app.assistant.chat.getState().sendQuestion('How was my week?');
  await emitForeground(app);
  return app;
}

test('no photo, question or summary is sent before consent', async () => {
  const { api } = (await openAppWithBlockedJobs()).ports;

  expect(api.analyseMeal).not.toHaveBeenCalled();
  expect(api.sendChatMessage).not.toHaveBeenCalled();
  expect(api.writeReport).not.toHaveBeenCalled();
});

test('consent applies to one purpose only', async () => {
  const app = await openAppWithBlockedJobs();

  await app.settings.getState().change({ sharingAgreed: ['chat'] });
  await waitForJobs(app);

  expect(getJobStatuses(app)).toEqual(['needsConsent', 'completed', 'needsConsent']);
});

test('revoking consent aborts the request in flight', async () => {
  const app = await openApp();
  const { sendChatMessage } = app.ports.api;
  deferResponse(sendChatMessage);
  await app.assistant.chat.getState().sendQuestion('How was my week?');
  await waitUntil(() => sendChatMessage.mock.calls.length === 1);

  await app.settings.getState().change({ sharingAgreed: [] });

  const [, signal] = sendChatMessage.mock.lastCall!;
  expect(signal.aborted).toBe(true);
});
