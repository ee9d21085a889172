// UNBUILT
/* eslint-disable @typescript-eslint/no-unused-vars */
import type { DiaryDay } from '@/types/diary';
import { HEALTH_METRICS, type HealthDay, type HealthLink } from '@/types/health';
import type { DayKey } from '@/types/time';

export const MIN_PAIRED_DAYS = 14;
export const LINK_WINDOW_DAYS = 180;

/** One link for each of the five measures, strongest first. */
export function findHealthLinks(
  _days: DiaryDay[],
  _healthDays: HealthDay[],
  _today: DayKey
): HealthLink[] {
  return HEALTH_METRICS.map((metric) => ({
    metric,
    verdict: 'tooFewDays',
    lagDays: 0,
    worseWhen: 'lower',
    pairedDays: 0,
    groups: null,
    sameFindingAs: null,
  }));
}
