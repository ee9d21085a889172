import { byTime } from '@/rules/moments';
import { insertChallenges } from '@/services/database/challengeRepository';
import { insertChatMessages } from '@/services/database/chatRepository';
import { type Database, TOPICS } from '@/services/database/database';
import { insertOwnFoods } from '@/services/database/foodRepository';
import { insertHealthSamples } from '@/services/database/healthRepository';
import { insertPrograms } from '@/services/database/programRepository';
import { insertWeeklyReports } from '@/services/database/weeklyReportRepository';
import { addRecords, changeBasis } from '@/services/diary/changes';
import type { Sql } from '@/services/ports/sql';
import type { OnProgress, RestorePlan } from '@/types/diaryFile';

import { piecesOf, runSteps } from './pieces';

const RECORDS_PER_STEP = 500;

/** One transaction, so a failure or a killed app leaves the diary as it was. */
export function storeAdditions(
  db: Database,
  { additions, basis }: RestorePlan,
  onProgress: OnProgress
): Promise<void> {
  // In time order each step rescores only its own few days, so the whole takes linear time.
  const inOrder = [...additions.entries].sort(byTime);
  return db.write(TOPICS, async (sql) => {
    function steps<Value>(
      records: Value[],
      insert: (sql: Sql, piece: Value[]) => Promise<void>
    ): (() => Promise<void>)[] {
      return piecesOf(records, RECORDS_PER_STEP).map((piece) => () => insert(sql, piece));
    }

    if (basis) await changeBasis(sql, basis);
    await runSteps(
      [
        ...steps([...additions.noSymptomDays].sort(), (_, noSymptomDays) =>
          addRecords(sql, { entries: [], noSymptomDays })
        ),
        ...steps(inOrder, (_, entries) => addRecords(sql, { entries, noSymptomDays: [] })),
        ...steps(additions.ownFoods, insertOwnFoods),
        ...steps(additions.healthSamples, insertHealthSamples),
        ...steps(additions.challenges, insertChallenges),
        ...steps(additions.programs, insertPrograms),
        ...steps(additions.chatMessages, insertChatMessages),
        ...steps(additions.weeklyReports, insertWeeklyReports),
      ],
      onProgress
    );
  });
}
