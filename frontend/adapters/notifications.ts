import { minutesInHour } from 'date-fns/constants';
import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';

import type { Notifications, PlannedNotification } from '@/services/ports/notifications';
import type { NotificationPermission } from '@/types/reminders';

const channelId = 'reminders';

Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission dialog, and no notification, before there is a channel. */
function makeChannel(): Promise<unknown> {
  return Expo.setNotificationChannelAsync(channelId, {
    name: 'Reminders',
    importance: Expo.AndroidImportance.DEFAULT,
  });
}

function permissionOf({ granted, canAskAgain }: Expo.PermissionResponse): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'canAsk' : 'blocked';
}

function triggerOf({ when }: PlannedNotification): Expo.NotificationTriggerInput {
  const { DAILY, DATE } = Expo.SchedulableTriggerInputTypes;
  if ('onceAtMs' in when) return { type: DATE, date: when.onceAtMs, channelId };
  const hour = Math.floor(when.dailyAtMinute / minutesInHour);
  return { type: DAILY, hour, minute: when.dailyAtMinute % minutesInHour, channelId };
}

/** The id says when and what, so a notification that has not changed is left where it is. */
const idOf = ({ when, link }: PlannedNotification): string => JSON.stringify([when, link]);

async function schedule(planned: PlannedNotification[]): Promise<void> {
  const wanted = new Map(planned.map((one) => [idOf(one), one]));
  for (const { identifier } of await Expo.getAllScheduledNotificationsAsync()) {
    if (!wanted.delete(identifier)) await Expo.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.size > 0) await makeChannel();
  for (const [identifier, one] of wanted) {
    const content = { title: one.title, body: one.body, sound: true, data: { link: one.link } };
    await Expo.scheduleNotificationAsync({ identifier, content, trigger: triggerOf(one) });
  }
}

export const phoneNotifications: Notifications = {
  permission: async () => permissionOf(await Expo.getPermissionsAsync()),
  async askPermission() {
    await makeChannel();
    return permissionOf(await Expo.requestPermissionsAsync());
  },
  openSystemSettings: () => Linking.openSettings(),
  schedule,
  dismissShown: Expo.dismissAllNotificationsAsync,
  onTap(listener) {
    function deliver(response: Expo.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Expo.clearLastNotificationResponse();
      listener(link);
    }
    deliver(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
};
