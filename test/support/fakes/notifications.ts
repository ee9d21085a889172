// UNBUILT
import type { Notifications } from '@/services/ports/notifications';

export function fakeNotifications(): Notifications {
  return {};
}
