import * as Expo from 'expo-notifications';

import { phoneNotifications } from '../notifications';

const mockPending = new Map();

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  cancelScheduledNotificationAsync: async (id) => mockPending.delete(id),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockPending.set(request.identifier, request)
  ),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const planned = (when) => ({ title: 'Title', body: 'Body', link: 'tumwell://log/meal', when });
const tapOn = (link) => ({ notification: { request: { content: { data: { link } } } } });

test('a new plan cancels what is gone, adds what is new and leaves the rest', async () => {
  await phoneNotifications.schedule([planned({ dailyAtMinute: 510 }), planned({ onceAtMs: 1000 })]);
  await phoneNotifications.schedule([planned({ dailyAtMinute: 510 }), planned({ onceAtMs: 2000 })]);

  expect([...mockPending.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'daily', hour: 8, minute: 30, channelId: 'reminders' },
    { type: 'date', date: 2000, channelId: 'reminders' },
  ]);
  expect(Expo.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'canAsk'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the answer %j is %s', async (answer, permission) => {
  Expo.requestPermissionsAsync.mockResolvedValue(answer);
  expect(await phoneNotifications.askPermission()).toBe(permission);
});

test('the tap that launched the app is reported, and so are later ones', () => {
  Expo.getLastNotificationResponse.mockReturnValue(tapOn('first'));
  const links = [];
  phoneNotifications.onTap((link) => links.push(link));
  Expo.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('second'));
  expect(links).toEqual(['first', 'second']);
});
