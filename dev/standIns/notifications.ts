import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Notifications } from '@/services/ports/notifications';
import type { NotificationPermission } from '@/types/reminders';

import { defineSwitch } from '../switches';

const access = defineSwitch('notifications', 'Notification permission', ['granted', 'blocked']);
const permission = async (): Promise<NotificationPermission> => access.get();

/**
 * Shows nothing. What is pending is kept under `dev.notifications` in local storage, and a
 * `notificationtap` event on the window, with a link as its detail, acts as a tap.
 */
export const browserNotifications: Notifications = {
  permission,
  askPermission: permission,
  async openSystemSettings() {
    access.set('granted');
    // As when the user comes back from the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  schedule: (planned) => AsyncStorage.setItem('dev.notifications', JSON.stringify(planned)),
  dismissShown: async () => undefined,
  onTap(listener) {
    const deliver = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('notificationtap', deliver);
    return () => window.removeEventListener('notificationtap', deliver);
  },
};
