import { selectChallenges } from '@/services/database/challengeRepository';
import { selectChatMessages } from '@/services/database/chatRepository';
import type { Database } from '@/services/database/database';
import { selectRecords } from '@/services/database/entryRepository';
import { selectOwnFoods } from '@/services/database/foodRepository';
import { selectHealthSamples } from '@/services/database/healthRepository';
import { selectPrograms } from '@/services/database/programRepository';
import { selectBasis, selectLoggedDays } from '@/services/database/scoreRepository';
import { selectWeeklyReports } from '@/services/database/weeklyReportRepository';
import { selectHealthDates, selectSyncedHealth } from '@/services/database/wholeDatabase';
import type { DiaryRecords } from '@/types/diary';
import type { OnProgress, StoredDiary } from '@/types/diaryFile';
import type { HealthSample } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { piecesOf, runSteps } from './pieces';

const DAYS_PER_READ = 60;

function rangesOf(days: DayKey[]): DayRange[] {
  return piecesOf(days, DAYS_PER_READ).map((piece) => ({ from: piece[0]!, to: piece.at(-1)! }));
}

export async function readStoredDiary(db: Database, onProgress: OnProgress): Promise<StoredDiary> {
  const basis = await db.read(selectBasis);
  const loggedDays = await db.read(selectLoggedDays);
  const logged: DiaryRecords[] = [];
  const measured: HealthSample[][] = [];
  const diaryReads = rangesOf(loggedDays).map((range) => async () => {
    logged.push(await db.read((sql) => selectRecords(sql, range, basis.dayStartHour)));
  });
  const healthReads = rangesOf(await db.read(selectHealthDates)).map((range) => async () => {
    measured.push(await db.read((sql) => selectHealthSamples(sql, range)));
  });
  await runSteps([...diaryReads, ...healthReads], onProgress);

  const records = {
    entries: logged.flatMap((piece) => piece.entries),
    noSymptomDays: logged.flatMap((piece) => piece.noSymptomDays),
    healthSamples: measured.flat(),
    ownFoods: await db.read(selectOwnFoods),
    challenges: await db.read(selectChallenges),
    programs: await db.read(selectPrograms),
    chatMessages: await db.read(selectChatMessages),
    weeklyReports: await db.read(selectWeeklyReports),
  };
  return { records, basis, loggedDays, syncedHealth: await db.read(selectSyncedHealth) };
}
