import { shiftDay } from '@/rules/days';
import type { DailyScore } from '@/types/diary';
import type { Program, ProgramDay, ProgramRecord } from '@/types/program';
import type { DayKey, DayRange } from '@/types/time';

export const PROGRAM_DAYS = 42;
export const LAPSE_DAYS = 3;

/** The range that contains every day the program can count. */
export function getProgramRange({ startDate, resumeDates }: ProgramRecord): DayRange {
  const lastStartDate = resumeDates.at(-1) ?? startDate;
  return { from: startDate, to: shiftDay(lastStartDate, PROGRAM_DAYS - 1) };
}

/** False for `today`, which can still be logged. */
export function isMissed({ day, logged }: ProgramDay, today: DayKey): boolean {
  return !logged && day < today;
}

function buildProgramDay(day: DayKey, scores: DailyScore[]): ProgramDay {
  const dailyScore = scores.find((candidate) => candidate.day === day);
  if (!dailyScore?.complete) return { day, logged: false };
  return { day, logged: true, score: dailyScore.score };
}

function buildProgram(record: ProgramRecord, state: Program['state'], days: ProgramDay[]): Program {
  const daysLogged = days.filter(({ logged }) => logged).length;
  return { ...record, state, days, daysLogged };
}

/** Counts days from `record.startDate` to `today`, skipping each lapse up to its resume date. */
export function evaluateProgram(
  record: ProgramRecord,
  scores: DailyScore[],
  today: DayKey
): Program {
  const days: ProgramDay[] = [];
  let day = record.startDate;
  let consecutiveMissCount = 0;

  // Day 1 always counts: a time zone change can put `today` before `startDate`.
  do {
    const programDay = buildProgramDay(day, scores);
    days.push(programDay);

    const isDayFinished = programDay.logged || day < today;
    if (days.length === PROGRAM_DAYS && isDayFinished) {
      return buildProgram(record, 'completed', days);
    }

    consecutiveMissCount = isMissed(programDay, today) ? consecutiveMissCount + 1 : 0;
    day = shiftDay(day, 1);
    if (consecutiveMissCount === LAPSE_DAYS) {
      const resumeDate = record.resumeDates.find((date) => date > programDay.day);
      if (!resumeDate) return buildProgram(record, 'lapsed', days);
      day = resumeDate;
      consecutiveMissCount = 0;
    }
  } while (day <= today);

  return buildProgram(record, 'active', days);
}
