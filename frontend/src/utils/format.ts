import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { VOLUME_UNIT_LABELS } from '@/config/labels';
import { volumeIn } from '@/rules/amounts';
import { clockTime } from '@/rules/clockTime';
import { daysBetween } from '@/rules/days';
import { minuteOfDay } from '@/rules/moments';
import type { VolumeUnit } from '@/types/settings';
import type { DayKey, Moment } from '@/types/time';

const DAY_PATTERNS = {
  number: 'd',
  name: 'EEEE',
  shortName: 'EEE',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  weekday: 'EEE d MMM',
  long: 'EEEE d MMM',
  full: 'd MMMM yyyy',
  month: 'MMMM yyyy',
};

const numbers = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

export function formatDay(day: DayKey, style: keyof typeof DAY_PATTERNS = 'short'): string {
  return format(parseISO(day), DAY_PATTERNS[style]);
}

/** "Today", "Yesterday" or "Mon 4 Jan", with the year once it is long ago. */
export function formatRelativeDay(day: DayKey, today: DayKey): string {
  const daysAgo = daysBetween(day, today);
  return ['Today', 'Yesterday'][daysAgo] ?? formatDay(day, daysAgo > 300 ? 'full' : 'weekday');
}

/** The clock time where the moment happened. */
export function formatTime(moment: Moment): string {
  return clockTime(minuteOfDay(moment));
}

export function formatNumber(value: number): string {
  return numbers.format(value);
}

export function formatVolume(ml: number, unit: VolumeUnit): string {
  return `${formatNumber(volumeIn(unit, ml))} ${VOLUME_UNIT_LABELS[unit]}`;
}

export function formatPointsLost(points: number): string {
  return points > 0 ? `−${formatNumber(points)}` : '0';
}

/** "1 day", "3 days". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "a, b and c". */
export function listOf(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A name as it reads inside a sentence. Initialisms such as "IPA" keep their capitals. */
export function inSentence(name: string): string {
  return name.replace(/^\p{Lu}(?!\p{Lu})/u, (initial) => initial.toLowerCase());
}
