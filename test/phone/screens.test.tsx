import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openCore } from '@/store/core';
import { sampleDiary } from '@tumwell/dev/sample/diary';
import { App } from '@tumwell/frontend/App';

import { fakeEntitlements } from '../support/fakes/entitlements';
import { testPorts } from '../support/testPorts';

const PATIENCE = { timeout: 20_000 };

const sees = (text) => screen.findAllByText(text, {}, PATIENCE);

async function tap(...names) {
  for (const name of names) {
    const [control] = await screen.findAllByRole(
      /^(button|radio|checkbox|tab)$/,
      { name },
      PATIENCE
    );
    await act(async () => fireEvent.press(control));
  }
}

beforeEach(() => jest.useFakeTimers());

test('a new user is onboarded, and logs all six kinds of entry', async () => {
  const backHandlers = jest.spyOn(BackHandler, 'addEventListener');
  const ports = testPorts();
  await ports.connectSql();
  render(<App ports={ports} />);

  await tap('Get started');
  if (Platform.OS === 'android') {
    act(() => void backHandlers.mock.lastCall[1]());
    await tap('Get started');
  }
  await tap('Continue', 'Skip for now', 'Skip for now', 'Start my diary', 'Log your first meal');
  fireEvent.changeText(screen.getByLabelText('Search foods and dishes'), 'garlic');
  await tap('Garlic', 'Save meal');
  await tap('Log symptom', 'Pain', 'Severity 3 of 10', 'Save symptom');
  await tap('Log stool', 'Type 5, soft blobs', 'Save stool');
  await tap('Log water', '1,000 ml', 'Other time', 'Hour 09', 'Done', 'Save water');
  await tap('Log mood', 'Mood 4 of 5', 'Stress 2 of 5', 'Save mood', 'Log supplement');
  fireEvent.changeText(await screen.findByLabelText('Supplement or medicine'), 'Iron');
  await tap('Save supplement');

  expect(await screen.findByLabelText('Wellness score 74 of 100')).toBeOnTheScreen();
}, 180_000);

test('the screens of a full diary draw', async () => {
  const ports = testPorts({ entitlements: fakeEntitlements(true) });
  const core = await openCore(ports);
  await core.settings.getState().change({ onboarded: true });
  await core.diary.addRecords(sampleDiary(ports.clock, 21));
  render(<App ports={ports} />);

  await tap('History', /^Monday 4 Jan/);
  expect(await sees('The day’s log')).toHaveLength(1);
}, 180_000);
