import type { NotificationPermission } from '@/types/reminders';
import type { Unsubscribe } from '@/utils/signal';

export interface PlannedNotification {
  title: string;
  body: string;
  /** What a tap opens. */
  link: string;
  when: { dailyAtMinute: number } | { onceAtMs: number };
}

/** The phone's local notifications. */
export interface Notifications {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes these the only ones that are pending. */
  schedule(planned: PlannedNotification[]): Promise<void>;
  dismissShown(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (link: string) => void): Unsubscribe;
}
