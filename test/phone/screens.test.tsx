import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { fakeEntitlements } from '../support/fakes/entitlements';
import { expectText, pressControls, renderApp } from '../support/nativeApp';
import { testPorts } from '../support/testPorts';

function renderPremiumApp(scenario = {}) {
  return renderApp(testPorts({ entitlements: fakeEntitlements(true) }), scenario);
}

beforeEach(() => jest.useFakeTimers());

describe('onboarding', () => {
  test('ends on an empty Today', async () => {
    await renderApp(testPorts(), { settings: { onboarded: false } });
    await pressControls(
      'Get started',
      'Continue',
      'Skip for now',
      'Skip for now',
      'Start my diary'
    );
    await expectText('Log your first meal');
  }, 180_000);

  if (Platform.OS === 'android') {
    test('the hardware back button returns to the previous step', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp(testPorts(), { settings: { onboarded: false } });
      await pressControls('Get started');
      const [, handleBackPress] = addBackListener.mock.lastCall;
      await act(async () => handleBackPress());
      await expectText('Welcome to Tumwell');
    });
  }
});

describe('entry forms', () => {
  test.each([
    { kind: 'symptom', taps: ['Pain', 'Severity 3 of 10'], expected: '3 of 10' },
    { kind: 'stool', taps: ['Type 5', 'Blood'], expected: 'When not to wait' },
    {
      kind: 'water',
      taps: ['500 ml', 'Other time', 'Hour 09', 'Done'],
      expected: '09:00 · 500 ml',
    },
    { kind: 'mood', taps: ['Mood 4 of 5', 'Stress 2 of 5'], expected: 'Good mood' },
  ])('saves a $kind entry', async ({ kind, taps, expected }) => {
    await renderApp(testPorts());
    await pressControls(`Log ${kind}`, ...taps, `Save ${kind}`);
    await expectText(expected);
  });

  test('saves a meal', async () => {
    await renderApp(testPorts());
    await pressControls('Log meal');
    fireEvent.changeText(screen.getByLabelText('Search foods and dishes'), 'garlic');
    await pressControls('Garlic', 'Save meal');
    expect(await screen.findByLabelText('Wellness score 75 of 100')).toBeOnTheScreen();
  });

  test('saves a supplement', async () => {
    await renderApp(testPorts());
    await pressControls('Log supplement');
    fireEvent.changeText(await screen.findByLabelText('Supplement or medicine'), 'Iron');
    await pressControls('Save supplement');
    await expectText('Iron logged');
  });
});

test.each([
  { route: 'Day', taps: ['History', 'Monday 4 Jan'], expected: 'The day’s log' },
  { route: 'Triggers', taps: ['Insights'], expected: 'Your transit time' },
  { route: 'HealthMeasure', taps: ['Insights', 'Body', 'Sleep'], expected: '3 months' },
  { route: 'Trends', taps: ['Trends'], expected: 'What cost the most points' },
  { route: 'Reports', taps: ['More', 'Reports'], expected: 'Create PDF' },
])('$route renders a two-week diary', async ({ taps, expected }) => {
  await renderPremiumApp({ sampleDays: 14, healthSampleDays: 14 });
  await pressControls(...taps);
  await expectText(expected);
});

test.each([
  { route: 'FoodDetail', taps: ['Foods', 'Fruit', 'Apple'], expected: 'Log this' },
  { route: 'Chat', taps: ['More', 'AI chat'], expected: 'How has my week been?' },
  { route: 'Program', taps: ['More', 'Six-week program'], expected: 'Start the program' },
  { route: 'Reintroduction', taps: ['More', 'Reintroduction', 'Milk'], expected: /^Start and log/ },
  { route: 'Reminders', taps: ['More', 'Settings', 'Reminders'], expected: 'Evening nudge' },
  { route: 'Widget', taps: ['More', 'Settings', 'Home screen widget'], expected: 'How to add it' },
  { route: 'Scanner', taps: ['Log meal', 'Barcode'], expected: /^Scan a barcode/ },
])('$route renders with an empty diary', async ({ taps, expected }) => {
  await renderPremiumApp();
  await pressControls(...taps);
  await expectText(expected);
});

test('the paywall of a release build says that subscriptions are not available', async () => {
  await renderApp(testPorts());
  await pressControls('Log meal', 'Photo');
  await expectText(/not available yet/);
});
