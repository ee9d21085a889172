import { entriesIn } from '@/rules/diaryDays';
import type { DiaryDay } from '@/types/diary';
import { BRISTOL_TYPES, type BristolType } from '@/types/entries';
import { STOOL_FORMS, type StoolForm, type StoolSummary } from '@/types/trends';

import { tally } from './tally';

export function stoolForm(bristol: BristolType): StoolForm {
  if (bristol <= 2) return 'hard';
  return bristol >= 6 ? 'loose' : 'formed';
}

export function summariseStools(days: DiaryDay[]): StoolSummary {
  const types = entriesIn(days, 'stool').map((stool) => stool.bristol);
  return {
    count: types.length,
    perDay: types.length > 0 ? types.length / days.length : null,
    byType: tally(BRISTOL_TYPES, types),
    byForm: tally(STOOL_FORMS, types.map(stoolForm)),
  };
}
