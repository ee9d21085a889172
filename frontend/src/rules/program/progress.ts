import { shiftDay } from '@/rules/days';
import type { Program, ProgramDay, ProgramRecord } from '@/types/program';
import type { DayKey, DayRange } from '@/types/time';

export const PROGRAM_DAYS = 42;
export const LAPSE_DAYS = 3;

/** Every day that the program could count. */
export function programSpan({ startDate, resumeDates }: ProgramRecord): DayRange {
  return { from: startDate, to: shiftDay(resumeDates.at(-1) ?? startDate, PROGRAM_DAYS - 1) };
}

export function programOf(record: ProgramRecord, completeDays: DayKey[], today: DayKey): Program {
  const complete = new Set(completeDays);
  const days: ProgramDay[] = [];
  // Today can still be filled in, so it is never a missed day.
  const isMissed = ({ day, logged }: ProgramDay): boolean => !logged && day < today;

  let next: DayKey | undefined = record.startDate;
  // The first day always counts, even once a flight west has put today before it.
  do {
    const day: DayKey = next;
    days.push({ day, logged: complete.has(day) });
    const hasLapsed = days.slice(-LAPSE_DAYS).filter(isMissed).length === LAPSE_DAYS;
    const resumedSince = days
      .slice(1 - LAPSE_DAYS)
      .some((one) => record.resumeDates.includes(one.day));
    next =
      hasLapsed && !resumedSince ? record.resumeDates.find((date) => date > day) : shiftDay(day, 1);
  } while (next && next <= today && days.length < PROGRAM_DAYS);

  const lastDay = days[PROGRAM_DAYS - 1];
  const isOver = lastDay && (lastDay.logged || isMissed(lastDay));
  const running = next ? 'active' : 'lapsed';
  const daysLogged = days.filter(({ logged }) => logged).length;
  return { ...record, state: isOver ? 'completed' : running, days, daysLogged };
}
