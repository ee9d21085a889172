import { stage } from '@/services/diaryFile/pieces';
import { readStoredDiary } from '@/services/diaryFile/readStoredDiary';
import { shareExport } from '@/services/diaryFile/shareExport';
import { readPrograms } from '@/services/program/readPrograms';
import { readChallenges } from '@/services/reintroduction/readChallenges';
import type { DiaryExport, ExportFormat, OnProgress } from '@/types/diaryFile';
import { inBackground } from '@/utils/background';

import type { Runtime } from '../runtime';

const SHARE_SPENT_READING = 0.4;

async function gather(runtime: Runtime, onProgress: OnProgress): Promise<DiaryExport> {
  const stored = await readStoredDiary(runtime.db, onProgress);
  const { premium, premiumExpires } = runtime.premium.getState();
  const [from, to] = [stored.loggedDays[0], stored.loggedDays.at(-1)];
  return {
    ...stored,
    exportedAt: runtime.ports.clock.now(),
    settings: runtime.settings.getState().settings,
    entitlement: { premium, premiumExpires },
    scores: from && to ? await runtime.diary.readScores({ from, to }) : [],
    challenges: await readChallenges(runtime),
    programs: await readPrograms(runtime),
    analysis: premium ? await runtime.triggers.current() : null,
  };
}

export async function exportDiary(
  runtime: Runtime,
  format: ExportFormat,
  onProgress: OnProgress
): Promise<void> {
  const { ports, settings, time } = runtime;
  const diary = await gather(runtime, stage(onProgress, 0, SHARE_SPENT_READING));
  await shareExport(ports.files, diary, format, stage(onProgress, SHARE_SPENT_READING, 1));
  // A CSV cannot be restored, so it is no backup.
  if (format === 'json') {
    inBackground(settings.getState().change({ lastExportDay: time.getState().today }));
  }
}
