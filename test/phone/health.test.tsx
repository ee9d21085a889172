import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildReading } from '../support/healthReadings';
import { expectText, pressControls, renderApp, WAIT_OPTIONS } from '../support/nativeApp';
import { testPorts } from '../support/testPorts';

async function renderSyncedApp() {
  const ports = testPorts();
  ports.health.readings = [buildReading('hrv', '2027-01-07T06:00', 40)];
  await renderApp(ports, { settings: { healthSync: true } });
  await expectText('40 ms');
  // The first sync still has other kinds to read, and a refresh would only join it.
  await act(() => jest.advanceTimersByTimeAsync(1000));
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
  await expectText('4,321');
});

test('a failed pull to refresh says why', async () => {
  const { health } = await renderSyncedApp();
  health.faults.steps = 'busy';
  await pullToRefresh();
  await expectText('Health Connect is busy');
});

test('a measure page draws a line chart of one value', async () => {
  await renderSyncedApp();
  await pressControls('Body insights');
  await expectText('14 more days to go');
  await pressControls('Heart rate variability');
  const chart = await screen.findByLabelText(/variability on 1 day/, {}, WAIT_OPTIONS);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await expectText('40');
});
