import { runInNewContext } from 'node:vm';
import { Platform } from 'react-native';

import { BLANK_FACE } from '@/config/widget';

import { phoneWidget } from '../widget';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const MIDNIGHT = Date.parse('2027-01-08T00:00Z');
const SNAPSHOT = [
  {
    ...BLANK_FACE,
    heading: 'Thursday 7 Jan',
    score: '79',
    scoreShare: 0.79,
    streak: '12-day streak',
  },
  { ...BLANK_FACE, fromMs: MIDNIGHT },
];

/** The text that each platform would draw, just before and just after midnight. */
const drawnOn = {
  async ios() {
    const { calls, results } = jest.requireMock('expo-widgets').createWidget.mock;
    // As in the widget's process: the layout is text, with only these names in scope.
    const jsx = (_type, props) => props;
    const layout = runInNewContext(`(${calls[0][1]})`, {
      ...jest.requireActual('@expo/ui/swift-ui'),
      ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
      _jsx: jsx,
      _jsxs: jsx,
    });
    const [timeline] = results[0].value.updateTimeline.mock.lastCall;
    expect(timeline[1].date).toEqual(new Date(MIDNIGHT));
    expect(layout({}, {}).children).toBe('Tumwell');
    return timeline.map(({ props }) => JSON.stringify(layout(props, {})));
  },
  async android() {
    const library = jest.requireMock('react-native-android-widget');
    const draw = ({ type, props }) => JSON.stringify(type(props));
    const now = jest.spyOn(Date, 'now').mockReturnValue(MIDNIGHT - 1);
    const drawn = [draw(await library.requestWidgetUpdate.mock.lastCall[0].renderWidget())];
    now.mockReturnValue(MIDNIGHT);
    const [halfHourly] = library.registerWidgetTaskHandler.mock.lastCall;
    await halfHourly({ renderWidget: (widget) => drawn.push(draw(widget)) });
    return drawn;
  },
};

test('the widget shows the day’s figures and links, and drops the score when the day turns', async () => {
  await phoneWidget.show(SNAPSHOT);
  const [before, after] = await drawnOn[Platform.OS]();
  expect(before).toMatch(/[">]79["<]/);
  expect(before).toContain('12-day streak');
  expect(before).toContain('tumwell://log/symptom');
  expect(after).toMatch(/[">]—["<]/);
});
