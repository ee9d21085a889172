import type { DiaryDay } from '@/types/diary';
import type { Moment } from '@/types/time';
import type { TriggerAnalysis, TriggerCandidate } from '@/types/triggers';
import type { Work } from '@/types/work';

import { CALIBRATION_DAYS, selectAnalysedDays } from './limits';
import { type Pattern, summarisePattern } from './pattern';
import { calculateRatio, getConfidence } from './ratio';
import { buildTimeline } from './timeline';
import { collectTransitLags, estimateTransit } from './transit';
import { type ClassifiedGroup, classifyFoods } from './verdicts';

type GroupResult = ClassifiedGroup & Pattern & Pick<TriggerCandidate, 'explainedBy'>;

/** Returns the name of a likely trigger that is in more than half of the exposures of `group`. */
function findConfounder(group: ClassifiedGroup, groups: ClassifiedGroup[]): string | null {
  if (group.verdict !== 'noLink') return null;
  for (const trigger of groups.filter(({ verdict }) => verdict === 'standsOut')) {
    const sharedMeals = group.exposures.filter((meal) => trigger.exposures.includes(meal));
    if (sharedMeals.length > group.exposures.length / 2) return trigger.foods[0]!.name;
  }
  return null;
}

function createCandidates(result: GroupResult, ratio: number): TriggerCandidate[] {
  const { foods, exposures, verdict } = result;
  const members = foods.map(({ ingredientId, name }) => ({ ingredientId, name }));
  return foods.map(({ ingredientId, name, labels }) => ({
    ingredientId,
    name,
    labels,
    ratio,
    exposures: exposures.length,
    confidence: getConfidence(ratio, exposures.length, verdict),
    verdict,
    usualDelayHours: result.usualDelayHours,
    reactionWindow: result.reactionWindow,
    linkedSymptomTypes: result.linkedSymptomTypes,
    counts: result.counts,
    alwaysWith: members.filter((member) => member.ingredientId !== ingredientId),
    explainedBy: result.explainedBy,
  }));
}

/** The entry point of the method in docs/triggers.md. `loggedDays` must be in ascending order. */
export function* analyseTriggers(
  loggedDays: DiaryDay[],
  now: Moment,
  dayStartHour: number
): Work<TriggerAnalysis> {
  const timeline = buildTimeline(selectAnalysedDays(loggedDays), now, dayStartHour);
  yield;

  const groups = yield* classifyFoods(timeline);
  const results: GroupResult[] = [];
  for (const group of groups) {
    const explainedBy = findConfounder(group, groups);
    results.push({ ...group, ...summarisePattern(group, timeline), explainedBy });
    yield;
  }

  const transit = estimateTransit(collectTransitLags(timeline, results), now);
  if (loggedDays.length < CALIBRATION_DAYS) return { transit, candidates: [] };

  const candidates: TriggerCandidate[] = [];
  for (const result of results) {
    yield;
    const ratio = calculateRatio(result.exposures, timeline.symptoms, transit);
    candidates.push(...createCandidates(result, ratio));
  }
  return { transit, candidates };
}
