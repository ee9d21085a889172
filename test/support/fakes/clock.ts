import { TZDate, tzOffset } from '@date-fns/tz';

import type { Clock } from '@/services/ports/clock';

/** A clock that stands still until it is set, in any time zone. */
export function fakeClock(time = '2027-01-07T15:00:00Z', zone = 'UTC') {
  const at = (epochMs: number) => ({
    epochMs,
    offsetMinutes: tzOffset(zone, new Date(epochMs)) + 0,
  });
  const clock: Clock = {
    at,
    now: () => at(Date.parse(time)),
    atLocalTime(date, minuteOfDay) {
      const [year, month, day] = date.split('-').map(Number) as [number, number, number];
      const [hour, minute] = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
      return at(new TZDate(year, month - 1, day, hour, minute, zone).getTime());
    },
  };
  return {
    ...clock,
    set: (next: string) => void (time = next),
    moveTo: (next: string) => void (zone = next),
  };
}
