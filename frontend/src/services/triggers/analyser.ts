import { Mutex } from 'async-mutex';

import { analyseTriggers } from '@/rules/triggers/analyseTriggers';
import type { Database } from '@/services/database/database';
import { replaceAnalysis, selectAnalysis } from '@/services/database/triggerRepository';
import type { Diary } from '@/services/diary/diary';
import type { Clock } from '@/services/ports/clock';
import type { Sql } from '@/services/ports/sql';
import type { TriggerAnalysis } from '@/types/triggers';
import { inBackground, runInSlices } from '@/utils/background';

import { readWindow, selectInputs, type TriggerInputs } from './inputs';

async function stillHold(sql: Sql, { now, stamp }: TriggerInputs): Promise<boolean> {
  return (await selectInputs(sql, now)).stamp === stamp;
}

/**
 * Gives the stored analysis while it is current, and makes a new one otherwise. Callers take turns,
 * so those who ask together share one run, and a run that a save overtakes is dropped.
 */
export function createAnalyser(
  db: Database,
  diary: Diary,
  clock: Clock
): () => Promise<TriggerAnalysis> {
  function keep(inputs: TriggerInputs, analysis: TriggerAnalysis): Promise<void> {
    return db.write(['triggers'], async (sql) => {
      if (await stillHold(sql, inputs)) await replaceAnalysis(sql, inputs.stamp, analysis);
    });
  }

  async function current(): Promise<TriggerAnalysis> {
    const inputs = await db.read((sql) => selectInputs(sql, clock.now()));
    const stored = await db.read((sql) => selectAnalysis(sql, inputs.stamp));
    if (stored) return stored;

    const days = await readWindow(diary, inputs);
    const analysis = await runInSlices(analyseTriggers(days, inputs.now, inputs.dayStartHour));
    if (!(await db.read((sql) => stillHold(sql, inputs)))) return current();
    // Not awaited: on a full disk the result is still right, and is simply worked out again.
    if (days.length > 0) inBackground(keep(inputs, analysis));
    return analysis;
  }

  const turns = new Mutex();
  return () => turns.runExclusive(current);
}
