import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { openCore } from '@/store/core';
import { App } from '@tumwell/frontend/App';

import { buildReading } from '../support/healthReadings';
import { testPorts } from '../support/testPorts';

const WAIT_OPTIONS = { timeout: 20_000 };

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function renderSyncedApp() {
  const ports = testPorts();
  ports.health.readings = [buildReading('hrv', '2027-01-07T06:00', 40)];
  const { settings } = await openCore(ports);
  await settings.getState().change({ onboarded: true, healthSync: true });
  render(<App ports={ports} />);
  await findText('40 ms');
  return ports;
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

beforeEach(() => jest.useFakeTimers());

test('pull to refresh on Today reads new samples', async () => {
  const { health } = await renderSyncedApp();
  health.readings.push(buildReading('steps', '2027-01-07T10:00', 4321));
  await pullToRefresh();
  expect(await findText('4,321')).toBeOnTheScreen();
});

test('a failed pull to refresh says why', async () => {
  const { health } = await renderSyncedApp();
  health.faults.steps = 'busy';
  await pullToRefresh();
  expect(await findText('Health Connect is busy')).toBeOnTheScreen();
});

test('a measure page draws a line chart of one value', async () => {
  await renderSyncedApp();
  fireEvent.press(await findText('Body insights'));
  await findText('14 more days to go');
  fireEvent.press(screen.getByRole('button', { name: /^Heart rate variability/ }));
  const chart = await screen.findByLabelText(/variability on 1 day/, {}, WAIT_OPTIONS);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(await findText('40')).toBeOnTheScreen();
});
