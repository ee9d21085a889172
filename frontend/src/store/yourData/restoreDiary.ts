import { parseDiaryFile } from '@/rules/diaryFile/parseDiaryFile';
import { planRestore } from '@/rules/diaryFile/planRestore';
import { stage } from '@/services/diaryFile/pieces';
import { readPickedFile } from '@/services/diaryFile/readPickedFile';
import { readStoredDiary } from '@/services/diaryFile/readStoredDiary';
import { storeAdditions } from '@/services/diaryFile/storeAdditions';
import type { PickedFile } from '@/services/ports/files';
import type { OnProgress, RestorePlan } from '@/types/diaryFile';
import { runInSlices } from '@/utils/background';

import type { Core } from '../core';
import { applyRevertibleSettings, rollBackSettings } from './settingsRollback';

/** Works out what the file would add, and changes nothing. */
export async function previewRestore(
  { db, settings, ports }: Core,
  picked: PickedFile,
  onProgress: OnProgress
): Promise<RestorePlan> {
  const bytes = await readPickedFile(picked);
  const stored = await readStoredDiary(db, stage(onProgress, 0, 0.25));
  const parsing = parseDiaryFile(bytes, stored.records.ownFoods, stage(onProgress, 0.25, 1));
  const file = await runInSlices(parsing);
  return runInSlices(planRestore(file, stored, settings.getState().settings, ports.clock.now()));
}

/** Applies `plan` atomically: after an error or a crash, neither records nor settings change. */
export async function restoreDiary(
  { db, settings }: Core,
  plan: RestorePlan,
  onProgress: OnProgress
): Promise<void> {
  try {
    if (plan.settings) await applyRevertibleSettings(db, settings, plan.settings);
    await storeAdditions(db, plan, onProgress);
  } catch (error) {
    await rollBackSettings(db, settings);
    throw error;
  }
}
