import { minutesInHour } from 'date-fns/constants';

const TYPED_TIME = /^(\d{1,2})[:.,h ]?(\d{2})?\s*(?:([ap])\.?m?\.?)?$/;

/** Minutes after midnight as `HH:mm`. */
export function clockTime(minutes: number): string {
  return [Math.floor(minutes / minutesInHour), minutes % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Minutes after midnight for "21:30", "2130", "9.30 pm" and the like, or null. */
export function parseClockTime(text: string): number | null {
  const match = TYPED_TIME.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || hour > (half ? 12 : 23)) return null;
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return hour24 * minutesInHour + minute;
}
