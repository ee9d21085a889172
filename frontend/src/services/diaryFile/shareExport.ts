import { sum } from 'simple-statistics';

import { calendarDateOf } from '@/rules/days';
import { buildExportContents } from '@/rules/diaryFile/exportContents';
import { writeCsv } from '@/rules/diaryFile/writeCsv';
import { writeJson } from '@/rules/diaryFile/writeJson';
import type { Files } from '@/services/ports/files';
import type { DiaryExport, ExportFormat, OnProgress } from '@/types/diaryFile';
import { letScreenDraw } from '@/utils/background';

const WRITERS = { json: writeJson, csv: writeCsv };
const RECORDS_PER_WRITE = 250;

export function shareExport(
  files: Files,
  diary: DiaryExport,
  format: ExportFormat,
  onProgress: OnProgress
): Promise<void> {
  const contents = buildExportContents(diary);
  const total = sum(Object.values(contents.lists).map((list) => list.length));

  async function* pieces(): AsyncGenerator<string> {
    const waiting: string[] = [];
    let written = 0;
    for (const record of WRITERS[format](contents)) {
      if (waiting.push(record) < RECORDS_PER_WRITE) continue;
      written += waiting.length;
      yield waiting.splice(0).join('');
      onProgress(Math.min(1, written / total));
      await letScreenDraw();
    }
    yield waiting.join('');
    onProgress(1);
  }

  return files.shareText(`tumwell-${calendarDateOf(diary.exportedAt)}.${format}`, pieces());
}
