import { minutesInHour } from 'date-fns/constants';
import { mode } from 'simple-statistics';

import type { Supplement, Symptom } from '@/types/entries';
import type { Reminder } from '@/types/reminders';
import type { Settings } from '@/types/settings';
import type { DayKey, Moment } from '@/types/time';

import { parseClockTime } from './clockTime';
import { calendarDateWithin, dayOf, daysIn, shiftDay } from './days';
import { hourOfDay } from './moments';

export const SYMPTOMS_FOR_A_PATTERN = 5;
export const EVENING_MINUTE = 20 * minutesInHour;
const EVENINGS_AHEAD = 21;
/** iOS drops whatever is scheduled beyond this. */
const MOST_PENDING = 64;

interface ReminderFacts {
  settings: Pick<Settings, 'reminders' | 'dayStartHour'>;
  now: Moment;
  atLocalTime(date: DayKey, minuteOfDay: number): Moment;
  symptoms: Symptom[];
  /** One entry for each supplement, the most recently taken first. */
  supplements: Supplement[];
  isTodayLogged: boolean;
}

/** An hour before the commonest symptom hour, or null while there are too few symptoms. */
export function patternMinute(symptoms: Symptom[]): number | null {
  if (symptoms.length < SYMPTOMS_FOR_A_PATTERN) return null;
  const commonestHour = mode(symptoms.map((symptom) => hourOfDay(symptom.at)));
  return ((commonestHour + 23) % 24) * minutesInHour;
}

function patternReminders({ symptoms }: ReminderFacts): Reminder[] {
  const dailyAtMinute = patternMinute(symptoms);
  return dailyAtMinute === null ? [] : [{ kind: 'pattern', dailyAtMinute }];
}

/** Supplements that are due together share a reminder. */
function supplementReminders({ supplements }: ReminderFacts): Reminder[] {
  const minuteOf = ({ reminderTime = '' }: Supplement): number | null =>
    parseClockTime(reminderTime);
  return [...new Set(supplements.flatMap((one) => minuteOf(one) ?? []))].map((dailyAtMinute) => ({
    kind: 'supplement',
    dailyAtMinute,
    supplements: supplements.filter((one) => minuteOf(one) === dailyAtMinute),
  }));
}

function eveningReminders({
  settings,
  now,
  atLocalTime,
  isTodayLogged,
}: ReminderFacts): Reminder[] {
  const today = dayOf(now, settings.dayStartHour);
  return daysIn({
    from: shiftDay(today, isTodayLogged ? 1 : 0),
    to: shiftDay(today, EVENINGS_AHEAD),
  })
    .map((day) => calendarDateWithin(day, EVENING_MINUTE, settings.dayStartHour))
    .map((date) => atLocalTime(date, EVENING_MINUTE).epochMs)
    .filter((onceAtMs) => onceAtMs > now.epochMs)
    .map((onceAtMs) => ({ kind: 'evening', onceAtMs }));
}

export function planReminders(facts: ReminderFacts): Reminder[] {
  return [...patternReminders(facts), ...eveningReminders(facts), ...supplementReminders(facts)]
    .filter(({ kind }) => facts.settings.reminders.includes(kind))
    .slice(0, MOST_PENDING);
}
