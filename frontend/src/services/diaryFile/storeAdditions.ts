import { byTime } from '@/rules/moments';
import { insertChallenges } from '@/services/database/challengeRepository';
import { insertChatMessages } from '@/services/database/chatRepository';
import { type Database, TOPICS } from '@/services/database/database';
import { insertOwnFoods } from '@/services/database/foodRepository';
import { insertHealthSamples } from '@/services/database/healthRepository';
import { insertPrograms } from '@/services/database/programRepository';
import { deleteSettingsRollback } from '@/services/database/settingsRollbackRepository';
import { insertWeeklyReports } from '@/services/database/weeklyReportRepository';
import { addRecords, changeBasis } from '@/services/diary/changes';
import type { Sql } from '@/services/ports/sql';
import type { OnProgress, RestorePlan } from '@/types/diaryFile';

import { piecesOf, runSteps } from './pieces';

const RECORDS_PER_STEP = 500;

/** Inserts `additions` in one transaction, so an error or a crash rolls all of them back. */
export function storeAdditions(
  db: Database,
  { additions, basis }: RestorePlan,
  onProgress: OnProgress
): Promise<void> {
  // Each sorted batch spans few days, so rescoring takes linear time overall.
  const sortedEntries = [...additions.entries].sort(byTime);
  return db.write(TOPICS, async (sql) => {
    function createInsertSteps<Value>(
      records: Value[],
      insert: (sql: Sql, batch: Value[]) => Promise<void>
    ): (() => Promise<void>)[] {
      return piecesOf(records, RECORDS_PER_STEP).map((batch) => () => insert(sql, batch));
    }

    await deleteSettingsRollback(sql);
    if (basis) await changeBasis(sql, basis);
    await runSteps(
      [
        ...createInsertSteps([...additions.noSymptomDays].sort(), (_, noSymptomDays) =>
          addRecords(sql, { entries: [], noSymptomDays })
        ),
        ...createInsertSteps(sortedEntries, (_, entries) =>
          addRecords(sql, { entries, noSymptomDays: [] })
        ),
        ...createInsertSteps(additions.ownFoods, insertOwnFoods),
        ...createInsertSteps(additions.healthSamples, insertHealthSamples),
        ...createInsertSteps(additions.challenges, insertChallenges),
        ...createInsertSteps(additions.programs, insertPrograms),
        ...createInsertSteps(additions.chatMessages, insertChatMessages),
        ...createInsertSteps(additions.weeklyReports, insertWeeklyReports),
      ],
      onProgress
    );
  });
}
