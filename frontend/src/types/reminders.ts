import type { Supplement } from './entries';

/** A daily reminder follows the phone's clock by itself. An evening one is for a single day. */
export type Reminder =
  | { kind: 'pattern'; dailyAtMinute: number }
  | { kind: 'supplement'; dailyAtMinute: number; supplements: Supplement[] }
  | { kind: 'evening'; onceAtMs: number };

export type NotificationPermission = 'granted' | 'canAsk' | 'blocked';
