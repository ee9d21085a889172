import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import { clockTime } from '@/rules/clockTime';
import { EVENING_MINUTE } from '@/rules/reminders';
import type { ReminderKind } from '@/types/settings';

export const REMINDERS_EMBLEM: Emblem = { icon: 'notifications-outline', tone: 'amber' };

export const REMINDER_ROWS: Record<
  ReminderKind,
  { emblem: Emblem; title: string; subtitle: string }
> = {
  evening: {
    emblem: { icon: 'moon-outline', tone: 'indigo' },
    title: 'Evening nudge',
    subtitle: `At ${clockTime(EVENING_MINUTE)}, only if nothing is logged that day`,
  },
  pattern: {
    emblem: ENTRY_EMBLEMS.symptom,
    title: 'Timely check-in',
    subtitle: 'An hour before your symptoms usually come',
  },
  supplement: {
    emblem: ENTRY_EMBLEMS.supplement,
    title: 'Supplements',
    subtitle: 'At the time you choose for each supplement or medicine',
  },
};
