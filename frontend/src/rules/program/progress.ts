import { shiftDay } from '@/rules/days';
import type { Program, ProgramDay, ProgramRecord } from '@/types/program';
import type { DayKey, DayRange } from '@/types/time';

export const PROGRAM_DAYS = 42;
export const LAPSE_DAYS = 3;

/** Every day that the program could count. */
export function programSpan({ startDate, resumeDates }: ProgramRecord): DayRange {
  return { from: startDate, to: shiftDay(resumeDates.at(-1) ?? startDate, PROGRAM_DAYS - 1) };
}

/** Today can still be filled in, so it is never a missed day. */
export function isMissed({ day, logged }: ProgramDay, today: DayKey): boolean {
  return !logged && day < today;
}

export function programOf(record: ProgramRecord, completeDays: DayKey[], today: DayKey): Program {
  const days: ProgramDay[] = [];
  const as = (state: Program['state']): Program => {
    return { ...record, state, days, daysLogged: days.filter(({ logged }) => logged).length };
  };

  let day = record.startDate;
  let missedInARow = 0;
  // The first day always counts, even once a flight west has put today before it.
  do {
    const counted = { day, logged: completeDays.includes(day) };
    days.push(counted);
    if (days.length === PROGRAM_DAYS && (counted.logged || day < today)) return as('completed');

    missedInARow = isMissed(counted, today) ? missedInARow + 1 : 0;
    day = shiftDay(day, 1);
    if (missedInARow === LAPSE_DAYS) {
      const resumeDate = record.resumeDates.find((date) => date > counted.day);
      if (!resumeDate) return as('lapsed');
      day = resumeDate;
      missedInARow = 0;
    }
  } while (day <= today);
  return as('active');
}
