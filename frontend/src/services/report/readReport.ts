import { findAlerts } from '@/rules/alerts/findAlerts';
import { cautionsFor } from '@/rules/cautions';
import { summarisePeriod } from '@/rules/trends/summarisePeriod';
import type { Diary } from '@/services/diary/diary';
import { readPeriod } from '@/services/diary/readPeriod';
import { readHealthLinks } from '@/services/health/readHealth';
import type { Ports } from '@/services/ports';
import { type ChallengeSources, readChallenges } from '@/services/reintroduction/readChallenges';
import type { CareReport } from '@/types/report';
import type { DayKey, DayRange } from '@/types/time';
import type { TriggerAnalysis } from '@/types/triggers';
import type { FindFood } from '@tumwell/common/foods/types';

/** The subset of `Runtime` that a report reads. */
export interface ReportSources extends ChallengeSources {
  ports: Ports;
  diary: Diary;
  time: { getState(): { today: DayKey } };
  foods: { getState(): { findFood: FindFood } };
  premium: { getState(): { premium: boolean } };
  triggers: { getAnalysis(): Promise<TriggerAnalysis> };
}

export async function readReport(
  sources: ReportSources,
  range: DayRange,
  onProgress: (progress: number) => void
): Promise<CareReport> {
  const { settings } = sources.settings.getState();
  const { premium } = sources.premium.getState();
  const { findFood } = sources.foods.getState();
  const days = await readPeriod(sources.diary, range, onProgress);
  const summary = summarisePeriod(days);
  const healthLinks = await readHealthLinks(sources, range.to);
  const triggers = premium ? await sources.triggers.getAnalysis() : null;
  const challenges = premium ? await readChallenges(sources) : [];
  return {
    range,
    today: sources.time.getState().today,
    settings,
    days,
    summary,
    alerts: findAlerts(range, days),
    healthLinks: healthLinks.filter((link) => link.pairedDays > 0),
    triggers,
    challenges: challenges.filter((challenge) => challenge.startDate <= range.to),
    hasGlutenWarning({ ingredientId }) {
      const food = ingredientId ? findFood(ingredientId) : undefined;
      return cautionsFor(food?.tags ?? [], settings.conditions).includes('gluten');
    },
  };
}
