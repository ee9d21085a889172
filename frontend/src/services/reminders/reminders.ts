import { formLink, supplementLink } from '@/config/links';
import { dayOf } from '@/rules/days';
import { HABIT_SAMPLE } from '@/rules/habits';
import { planReminders } from '@/rules/reminders';
import type { Diary } from '@/services/diary/diary';
import type { Clock } from '@/services/ports/clock';
import type { PlannedNotification } from '@/services/ports/notifications';
import type { Reminder } from '@/types/reminders';
import type { Settings } from '@/types/settings';

/** Anyone may see a lock screen, so these name no symptom, condition or medicine. */
function notificationOf(reminder: Reminder): PlannedNotification {
  switch (reminder.kind) {
    case 'pattern':
      return {
        title: 'A moment to check in',
        body: 'How are you feeling?',
        link: formLink('symptom'),
        when: { dailyAtMinute: reminder.dailyAtMinute },
      };
    case 'supplement': {
      const [only, ...others] = reminder.supplements;
      return {
        title: 'Your daily reminder',
        body: 'Tap to tick it off.',
        link: only && others.length === 0 ? supplementLink(only) : formLink('supplement'),
        when: { dailyAtMinute: reminder.dailyAtMinute },
      };
    }
    case 'evening':
      return {
        title: 'How was today?',
        body: 'One quick note keeps your diary going.',
        link: formLink('meal'),
        when: { onceAtMs: reminder.onceAtMs },
      };
  }
}

export async function readPlannedNotifications(
  diary: Diary,
  clock: Clock,
  settings: Settings
): Promise<PlannedNotification[]> {
  const now = clock.now();
  const today = dayOf(now, settings.dayStartHour);
  const [symptoms, supplements, scores] = await Promise.all([
    diary.readLatest('symptom', HABIT_SAMPLE),
    diary.readSupplements(),
    diary.readScores({ from: today, to: today }),
  ]);
  const facts = { settings, now, symptoms, supplements, isTodayLogged: scores.length > 0 };
  return planReminders({ ...facts, atLocalTime: clock.atLocalTime }).map(notificationOf);
}
