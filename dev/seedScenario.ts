import { insertHealthSamples } from '@/services/database/healthRepository';
import type { Core } from '@/store/core';

import { sampleDiary } from './sample/diary';
import { createHealthSamples } from './sample/healthSamples';
import type { Scenario } from './scenarios';

export async function seedScenario(core: Core, scenario: Scenario): Promise<void> {
  const { settings, sampleDays, healthSampleDays, entries = [], noSymptomDays = [] } = scenario;
  const { clock } = core.ports;
  if (settings) await core.settings.getState().change(settings);
  if (sampleDays) await core.diary.addRecords(sampleDiary(clock, sampleDays));
  await core.diary.addRecords({ entries, noSymptomDays });
  if (healthSampleDays) {
    const samples = createHealthSamples(clock, healthSampleDays);
    await core.db.write(['health'], (sql) => insertHealthSamples(sql, samples));
  }
}
