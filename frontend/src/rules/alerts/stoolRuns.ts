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

export const SHORTEST_RUN = 3;
/** A longer pause, in days, ends a run. Hard stools come days apart, and loose ones do not. */
export const LONGEST_PAUSE: Record<StoolForm, number> = { hard: 4, formed: 0, loose: 1 };

export function findStoolRuns(days: DiaryDay[]): PatternAlert[] {
  const runs: Run[] = [];
  for (const { day, entries } of days) {
    for (const { bristol } of ofKind(entries, 'stool')) {
      const form = stoolForm(bristol);
      const run = runs.at(-1);
      if (run?.form === form && daysBetween(run.to, day) <= LONGEST_PAUSE[form]) {
        run.to = day;
        run.count += 1;
      } else {
        runs.push({ form, from: day, to: day, count: 1 });
      }
    }
  }
  return runs.flatMap(({ form, ...run }) =>
    form !== 'formed' && run.count >= SHORTEST_RUN ? { kind: `${form}Run` as const, ...run } : []
  );
}
