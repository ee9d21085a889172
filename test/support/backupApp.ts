import type { Ports } from '@/services/ports';
import { openRuntime } from '@/store/runtime';
import { exportDiary } from '@/store/yourData/exportDiary';
import { previewRestore, restoreDiary } from '@/store/yourData/restoreDiary';
import type { ExportFormat, OnProgress } from '@/types/diaryFile';
import type { Scenario } from '@tumwell/dev/scenarios';

import { pickedFile } from './fakes/files';
import { testPorts } from './testPorts';

const ALL_DAYS = { from: '1970-01-01', to: '2099-12-31' };
const ignoreProgress: OnProgress = () => undefined;

/** Opens a runtime on fake ports, with one-call helpers for export and restore. */
export async function openBackupApp(scenario: Scenario = {}, portOverrides: Partial<Ports> = {}) {
  const { settings, entries = [], noSymptomDays = [] } = scenario;
  const ports = testPorts();
  Object.assign(ports, portOverrides);
  const runtime = await openRuntime(ports);
  if (settings) await runtime.settings.getState().change(settings);
  await runtime.diary.addRecords({ entries, noSymptomDays });

  return {
    ...runtime,
    ports,
    async exportText(format: ExportFormat, onProgress = ignoreProgress) {
      await exportDiary(runtime, format, onProgress);
      return ports.files.shared.at(-1)!.text!;
    },
    async restoreText(text: string, onProgress = ignoreProgress) {
      const plan = await previewRestore(runtime, pickedFile(text), ignoreProgress);
      await restoreDiary(runtime, plan, onProgress);
      return plan;
    },
    async readEntries() {
      const days = await runtime.diary.readDays(ALL_DAYS);
      return days.flatMap((day) => day.entries);
    },
    async readScoresByDay() {
      const scores = await runtime.diary.readScores(ALL_DAYS);
      return Object.fromEntries(scores.map(({ day, score }) => [day, score]));
    },
  };
}
