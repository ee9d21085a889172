// UNBUILT
import type { Notifications } from '@/services/ports/notifications';

export const browserNotifications: Notifications = {};
