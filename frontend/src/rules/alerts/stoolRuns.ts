import { daysBetween } from '@/rules/days';
import { ofKind } from '@/rules/diaryDays';
import { stoolForm } from '@/rules/trends/stools';
import type { PatternAlert } from '@/types/alerts';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';
import type { StoolForm } from '@/types/trends';

interface Run extends DayRange {
  form: StoolForm;
  count: number;
}

export const MIN_RUN_LENGTH = 3;
/** A longer interval ends a run. Hard stools are typically days apart, and loose ones are not. */
const MAX_INTERVAL_DAYS: Record<StoolForm, number> = { hard: 4, formed: 0, loose: 1 };

function splitIntoRuns(days: DiaryDay[]): Run[] {
  const runs: Run[] = [];
  for (const { day, entries } of days) {
    for (const { bristol } of ofKind(entries, 'stool')) {
      const form = stoolForm(bristol);
      const run = runs.at(-1);
      if (run?.form === form && daysBetween(run.to, day) <= MAX_INTERVAL_DAYS[form]) {
        run.to = day;
        run.count += 1;
      } else {
        runs.push({ form, from: day, to: day, count: 1 });
      }
    }
  }
  return runs;
}

export function findStoolRuns(days: DiaryDay[]): PatternAlert[] {
  return splitIntoRuns(days)
    .filter((run) => run.form !== 'formed' && run.count >= MIN_RUN_LENGTH)
    .map(({ form, ...run }) => ({ kind: form === 'hard' ? 'hardRun' : 'looseRun', ...run }));
}
