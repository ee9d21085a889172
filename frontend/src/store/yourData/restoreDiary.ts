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

/** Settings are kept outside the database, so they go first and are put back if the rest fails. */
export async function restoreDiary(
  core: Core,
  plan: RestorePlan,
  onProgress: OnProgress
): Promise<void> {
  const { settings: before, change } = core.settings.getState();
  if (plan.settings) await change(plan.settings);
  try {
    await storeAdditions(core.db, plan, onProgress);
  } catch (error) {
    if (plan.settings) await change(before);
    throw error;
  }
}
