import type { DayRange } from '@/types/time';
import { runInSlices } from '@/utils/background';

import { readReport, type ReportSources } from './readReport';
import { formatReportTitle, renderReport } from './renderReport';

interface ShareOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

/** Fractions of the total progress. The remainder is printing, which reports none. */
const READ_WEIGHT = 0.5;
const RENDER_WEIGHT = 0.3;

export async function shareReport(
  sources: ReportSources,
  range: DayRange,
  { signal, onProgress }: ShareOptions
): Promise<void> {
  const report = await readReport(sources, range, (progress) => onProgress(progress * READ_WEIGHT));
  const html = await runInSlices(
    renderReport(report, (progress) => onProgress(READ_WEIGHT + progress * RENDER_WEIGHT))
  );
  if (signal.aborted) return;
  const fileName = `${formatReportTitle(range)}.pdf` as const;
  await sources.ports.printer.sharePdf({ fileName, html }, signal);
}
