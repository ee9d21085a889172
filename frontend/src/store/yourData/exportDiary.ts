import { stage } from '@/services/diaryFile/pieces';
import { readStoredDiary } from '@/services/diaryFile/readStoredDiary';
import { shareExport } from '@/services/diaryFile/shareExport';
import { readPrograms } from '@/services/program/readPrograms';
import { readChallenges } from '@/services/reintroduction/readChallenges';
import type { DiaryExport, ExportFormat, OnProgress } from '@/types/diaryFile';

import type { Runtime } from '../runtime';

const READ_PROGRESS_FRACTION = 0.4;

async function readDiaryExport(runtime: Runtime, onProgress: OnProgress): Promise<DiaryExport> {
  const storedDiary = await readStoredDiary(runtime.db, onProgress);
  const from = storedDiary.loggedDays[0];
  const to = storedDiary.loggedDays.at(-1);
  const { premium, premiumExpires } = runtime.premium.getState();
  // An expired entitlement locks trigger detection, but its data stays exportable.
  const hasHadPremium = premium || premiumExpires !== null;
  return {
    ...storedDiary,
    exportedAt: runtime.ports.clock.now(),
    settings: runtime.settings.getState().settings,
    entitlement: { premium, premiumExpires },
    scores: from && to ? await runtime.diary.readScores({ from, to }) : [],
    challenges: await readChallenges(runtime),
    programs: await readPrograms(runtime),
    analysis: hasHadPremium ? await runtime.triggers.getAnalysis() : null,
  };
}

/** Never rejects: the file is already shared, so a failed settings write is not a failed export. */
async function recordBackupDay({ settings, time }: Runtime): Promise<void> {
  const { change } = settings.getState();
  await change({ lastExportDay: time.getState().today }).catch(() => undefined);
}

export async function exportDiary(
  runtime: Runtime,
  format: ExportFormat,
  onProgress: OnProgress
): Promise<void> {
  const onReadProgress = stage(onProgress, 0, READ_PROGRESS_FRACTION);
  const onWriteProgress = stage(onProgress, READ_PROGRESS_FRACTION, 1);
  const diary = await readDiaryExport(runtime, onReadProgress);
  await shareExport(runtime.ports.files, diary, format, onWriteProgress);
  // CSV cannot be restored, so it does not count as a backup.
  if (format === 'json') await recordBackupDay(runtime);
}
