import type { PlannedNotification } from '@/services/ports/notifications';
import type { NotificationPermission } from '@/types/reminders';

export function fakeNotifications(answer: NotificationPermission = 'granted') {
  const fake = {
    current: 'canAsk' as NotificationPermission,
    pending: [] as PlannedNotification[],
    permission: async () => fake.current,
    askPermission: async () => (fake.current = answer),
    openSystemSettings: async () => undefined,
    schedule: async (planned: PlannedNotification[]) => void (fake.pending = planned),
    dismissShown: async () => undefined,
    onTap: () => () => undefined,
  };
  return fake;
}
