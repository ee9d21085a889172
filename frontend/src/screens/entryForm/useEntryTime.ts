import { subMinutes } from 'date-fns/subMinutes';
import { useState } from 'react';

import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { calendarDateWithin } from '@/rules/days';
import { minuteOfDay } from '@/rules/moments';
import { momentAtOffset } from '@/rules/pickedTime';
import type { DayKey, Moment } from '@/types/time';

export interface EntryTime {
  /** A number of minutes ago, or a picked moment. */
  choice: number | Moment;
  error?: string;
  chooseMinutesAgo(minutes: number): void;
  pick(day: DayKey, minutes: number): void;
  resolve(): Moment;
}

export function useEntryTime({ entry, day, at }: EntryFormParams): EntryTime {
  const { clock } = useRuntime().ports;
  const { dayStartHour } = useSettings();

  function momentOn(diaryDay: DayKey, minutes: number): Moment {
    const date = calendarDateWithin(diaryDay, minutes, dayStartHour);
    // An entry made in another time zone is corrected on that zone's clock.
    const wasAway = entry && clock.at(entry.at.epochMs).offsetMinutes !== entry.at.offsetMinutes;
    return wasAway
      ? momentAtOffset(date, minutes, entry.at.offsetMinutes)
      : clock.atLocalTime(date, minutes);
  }

  const [choice, setChoice] = useState<number | Moment>(
    () => entry?.at ?? at ?? (day ? momentOn(day, minuteOfDay(clock.now())) : 0)
  );
  const isAhead = typeof choice !== 'number' && choice.epochMs > clock.now().epochMs;

  return {
    choice,
    error: isAhead ? 'That time has not come yet. Choose an earlier one.' : undefined,
    chooseMinutesAgo: setChoice,
    pick: (pickedDay, minutes) => setChoice(momentOn(pickedDay, minutes)),
    resolve: () =>
      typeof choice === 'number'
        ? clock.at(subMinutes(clock.now().epochMs, choice).getTime())
        : choice,
  };
}
