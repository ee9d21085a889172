import { dayNumber } from '@/rules/days';
import { entriesIn } from '@/rules/diaryDays';
import { byTime, hoursBetween } from '@/rules/moments';
import type { DiaryDay } from '@/types/diary';
import type { Symptom } from '@/types/entries';
import type { Moment } from '@/types/time';
import type { TriggerAnalysis, TransitProfile, TriggerCandidate } from '@/types/triggers';
import type { Work } from '@/types/work';

import { type Finding, findingOf } from './finding';
import { CALIBRATION_DAYS, inWindow } from './limits';
import { confidenceOf, ratioOf } from './ratio';
import { soonAfter } from './soonAfter';
import { timelineOf } from './timeline';
import { transitOf, transitSamples } from './transit';
import { judgeFoods } from './verdicts';

function candidatesOf(
  { foods, meals, ...finding }: Finding,
  symptoms: Symptom[],
  transit: TransitProfile
): TriggerCandidate[] {
  const delays = meals.map((meal) =>
    soonAfter(meal.at, symptoms).map(({ at }) => hoursBetween(meal.at, at))
  );
  const ratio = ratioOf(delays, transit);
  const named = foods.map(({ ingredientId, name }) => ({ ingredientId, name }));
  return foods.map(({ ingredientId, name, labels }) => ({
    ingredientId,
    name,
    labels,
    ratio,
    exposures: meals.length,
    confidence: confidenceOf(ratio, meals.length, finding.verdict),
    ...finding,
    alwaysWith: named.filter((other) => other.ingredientId !== ingredientId),
  }));
}

/** The transit time and the trigger candidates of these logged days, given oldest first. */
export function* analyseTriggers(
  loggedDays: DiaryDay[],
  now: Moment,
  dayStartHour: number
): Work<TriggerAnalysis> {
  const days = inWindow(loggedDays);
  const dayNumbers = days.map(({ day }) => dayNumber(day));
  const meals = entriesIn(days, 'meal').sort(byTime);
  const symptoms = entriesIn(days, 'symptom').sort(byTime);
  const timeline = timelineOf(days, now, dayStartHour);
  yield;

  const judged = yield* judgeFoods(meals, dayNumbers, timeline);
  const findings: Finding[] = [];
  for (const set of judged) {
    findings.push(findingOf(set, judged, dayNumbers, timeline));
    yield;
  }

  const transit = transitOf(transitSamples(symptoms, meals, findings), now);
  const candidates: TriggerCandidate[] = [];
  for (const finding of days.length < CALIBRATION_DAYS ? [] : findings) {
    yield;
    candidates.push(...candidatesOf(finding, symptoms, transit));
  }
  return { transit, candidates };
}
