import { BLANK_FACE } from '@/config/widget';
import { water } from '@tumwell/test/support/entries';
import { testPorts } from '@tumwell/test/support/testPorts';

import { openCore } from '../core';
import { keepWidgetCurrent } from '../widgetUpdates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the widget follows saves, turns with the diary’s day, and is blank once nothing is left', async () => {
  const ports = testPorts();
  const core = await openCore(ports);
  keepWidgetCurrent(core);
  await core.settings.getState().change({ dayStartHour: 5 });
  const entries = [water('2027-01-06T09:00'), water('2027-01-07T09:00', 1000)];
  await Promise.all(entries.map(core.diary.save));
  await jest.runAllTimersAsync();

  expect(ports.widget.faces).toMatchObject([
    { heading: 'Thursday 7 Jan', score: '90', streak: '2-day streak', water: 'Water 1 of 2 L' },
    { fromMs: Date.parse('2027-01-08T05:00Z'), score: '—', streak: '2-day streak' },
    { fromMs: Date.parse('2027-01-09T05:00Z'), score: '—', streak: 'Start a streak' },
  ]);

  await Promise.all(entries.map(core.diary.remove));
  await core.lifecycle.erase.emit();
  expect(ports.widget.faces).toEqual([BLANK_FACE]);
});
