import { targetOf } from '@/config/links';
import { supplement } from '@tumwell/test/support/entries';
import { fakeNotifications } from '@tumwell/test/support/fakes/notifications';
import { testPorts } from '@tumwell/test/support/testPorts';

import { openCore } from '../core';
import { createReminderStore } from '../reminderStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function open(answer?) {
  const notifications = fakeNotifications(answer);
  const core = await openCore(testPorts({ notifications }));
  const isAllowed = await createReminderStore(core).getState().turnOnAll();
  await jest.runAllTimersAsync();
  async function save(entry) {
    await core.diary.save(entry);
    await jest.runAllTimersAsync();
    return notifications.pending.filter(({ when }) => 'dailyAtMinute' in when);
  }
  return { core, notifications, isAllowed, save };
}

test('a refusal leaves every reminder off', async () => {
  const { core, notifications, isAllowed } = await open('blocked');
  expect([isAllowed, notifications.pending, core.settings.getState().settings.reminders]).toEqual([
    false,
    [],
    [],
  ]);
});

test('a save cancels that evening’s reminder', async () => {
  const { notifications, save } = await open();
  expect(notifications.pending[0].when).toEqual({ onceAtMs: Date.parse('2027-01-07T20:00Z') });
  await save(supplement('2027-01-07T08:00'));
  expect(notifications.pending[0].when).toEqual({ onceAtMs: Date.parse('2027-01-08T20:00Z') });
});

test('a supplement’s reminder opens its form, and does not name it on the lock screen', async () => {
  const { save } = await open();
  const name = 'Iron & B12? 100%';
  const [reminder] = await save(supplement('2027-01-07T08:00', name, { reminderTime: '08:00' }));
  expect(reminder.title + reminder.body).not.toMatch(/iron/i);
  expect(targetOf(reminder.link)).toEqual({
    kind: 'supplement',
    filledWith: { name, dose: '25 µg' },
  });
});

test('a reminder changed or stopped on any dose holds for the supplement', async () => {
  const { core, save } = await open();
  const latest = supplement('2027-01-07T08:00', 'Iron', { reminderTime: '08:00' });
  await save(latest);
  const backDated = supplement('2027-01-02T08:00', 'iron', { reminderTime: '09:30' });
  expect((await save(backDated)).map(({ when }) => when)).toEqual([{ dailyAtMinute: 570 }]);

  expect(await save({ ...latest, reminderTime: undefined })).toEqual([]);
  await core.diary.remove(latest);
  expect(await core.diary.readSupplements()).toEqual([{ ...backDated, reminderTime: undefined }]);
});

test('switching reminders off clears the schedule', async () => {
  const { core, notifications } = await open();
  await core.settings.getState().change({ reminders: [] });
  await jest.runAllTimersAsync();
  expect(notifications.pending).toEqual([]);
});
