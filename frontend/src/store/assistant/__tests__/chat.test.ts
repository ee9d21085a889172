import { selectChatMessages } from '@/services/database/chatRepository';
import { ApiError } from '@/services/ports/api';
import type { Runtime } from '@/store/runtime';
import {
  deferResponse,
  emitForeground,
  openApp,
  restartApp,
  waitForJobs,
  waitUntil,
} from '@tumwell/test/support/assistantApp';
import { meal, stool } from '@tumwell/test/support/entries';

import { JOBS_KEY } from '../jobStore';

async function sendQuestion(app: Runtime, text = 'A question?') {
  await app.assistant.chat.getState().sendQuestion(text);
  await waitForJobs(app);
}

async function readThread(app: Runtime) {
  const messages = await app.db.read(selectChatMessages);
  return messages.map(({ text }) => text);
}

test('the summary covers the last 7 days and nothing earlier', async () => {
  const app = await openApp();
  await app.diary.save(meal('2026-12-31T12:00', [], 'Eighth day'));
  await app.diary.save(meal('2027-01-01T12:00', [], 'Seventh day'));

  await sendQuestion(app);

  const [{ summary }] = app.ports.api.sendChatMessage.mock.lastCall!;
  expect(summary).toContain('Seventh day');
  expect(summary).not.toContain('Eighth day');
});

test('an entry deleted while a question is queued is not sent', async () => {
  const app = await openApp();
  const entry = meal('2027-01-07T12:00', [], 'Deleted meal');
  await app.diary.save(entry);
  app.ports.network.setOnline(false);
  await sendQuestion(app);
  await app.diary.remove(entry);

  const restarted = await restartApp(app);

  const [{ summary }] = restarted.ports.api.sendChatMessage.mock.lastCall!;
  expect(summary).not.toContain('Deleted meal');
});

test('a reply is delivered once if the app is killed before the queue records it', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  await sendQuestion(app);
  const staleQueue = await app.ports.storage.getItem(JOBS_KEY);
  app.ports.network.setOnline(true);
  await waitForJobs(app);
  await app.ports.storage.setItem(JOBS_KEY, staleQueue!);

  const restarted = await restartApp(app);

  expect(restarted.ports.api.sendChatMessage).not.toHaveBeenCalled();
  expect(await readThread(restarted)).toEqual(['A question?', 'A reply.']);
});

test('a retried reply is ordered directly after its own question', async () => {
  const app = await openApp();
  app.ports.api.sendChatMessage
    .mockRejectedValueOnce(new ApiError('timeout'))
    .mockImplementation(async ({ message }) => ({ reply: `Reply to ${message}` }));
  await sendQuestion(app, 'first');
  app.ports.clock.set('2027-01-07T15:01:00Z');
  await sendQuestion(app, 'second');

  await emitForeground(app);

  expect(await readThread(app)).toEqual(['first', 'Reply to first', 'second', 'Reply to second']);
});

test('a reply that arrives after the thread is cleared is discarded', async () => {
  const app = await openApp();
  const { sendChatMessage } = app.ports.api;
  const sendResponse = deferResponse(sendChatMessage);
  await app.assistant.chat.getState().sendQuestion('A question?');
  await waitUntil(() => sendChatMessage.mock.calls.length === 1);

  await app.assistant.chat.getState().clearThread();
  await sendResponse({ reply: 'A late reply.' });

  expect(await readThread(app)).toEqual([]);
});

test('a red flag in the diary is stored with the question even when the API fails', async () => {
  const app = await openApp();
  app.ports.api.sendChatMessage.mockRejectedValue(new ApiError('serverError'));
  await app.diary.save(stool('2027-01-05T08:00', 4, { blood: true }));

  await sendQuestion(app);

  expect(await app.db.read(selectChatMessages)).toMatchObject([{ concerns: ['blood'] }]);
});

test('sending a suggested prompt preserves the draft', async () => {
  const app = await openApp();
  app.assistant.chat.getState().setDraft('Half a thought');

  await sendQuestion(app, 'How has my week been?');

  expect(app.assistant.chat.getState().draft).toBe('Half a thought');
});
