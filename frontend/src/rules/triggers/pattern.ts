import { median } from 'simple-statistics';

import { hoursBetween } from '@/rules/moments';
import { SYMPTOM_TYPES, type SymptomType } from '@/types/entries';
import type { Moment } from '@/types/time';
import type { TriggerCandidate, WindowOutcome } from '@/types/triggers';

import { getControlTimes, getOutcome } from './outcomes';
import type { RankedGroup } from './ranking';
import type { Timeline } from './timeline';

export type Pattern = Pick<TriggerCandidate, 'linkedSymptomTypes' | 'usualDelayHours' | 'counts'>;

/** A further type is linked when its excess count is at least this fraction of the largest. */
const MIN_RELATIVE_EXCESS = 0.4;

function countFollowed(outcomes: WindowOutcome[], types: SymptomType[]): number {
  return outcomes.filter(({ symptoms }) => symptoms.some(({ type }) => types.includes(type)))
    .length;
}

/** Ranks types by excess count: the count in `exposed` minus that expected from `controls`. */
function findLinkedTypes(exposed: WindowOutcome[], controls: WindowOutcome[]): SymptomType[] {
  const controlWeight = exposed.length / Math.max(1, controls.length);
  const [primary, ...others] = SYMPTOM_TYPES.filter((type) => countFollowed(exposed, [type]) > 0)
    .map((type) => ({
      type,
      excess: countFollowed(exposed, [type]) - controlWeight * countFollowed(controls, [type]),
    }))
    .sort((a, b) => b.excess - a.excess);
  if (!primary) return [];
  const secondary = others.filter(
    ({ excess }) => excess > 1 && excess >= MIN_RELATIVE_EXCESS * primary.excess
  );
  return [primary, ...secondary].map(({ type }) => type);
}

/** Returns the descriptive statistics that are shown to the user. They do not affect the verdict. */
export function summarisePattern(
  { exposures, reactionWindow }: RankedGroup,
  timeline: Timeline
): Pattern {
  function getObservedOutcomes(times: Moment[]): WindowOutcome[] {
    const outcomes = times.map((time) => getOutcome(time, reactionWindow, timeline));
    return outcomes.filter(({ isCensored }) => !isCensored);
  }
  const exposed = getObservedOutcomes(exposures.map(({ at }) => at));
  const controls = getObservedOutcomes(getControlTimes(exposures, reactionWindow, timeline));

  const types = findLinkedTypes(exposed, controls);
  const delays = exposed.flatMap(({ at, symptoms }) => {
    const firstSymptom = symptoms.find(({ type }) => types.includes(type));
    return firstSymptom ? [hoursBetween(at, firstSymptom.at)] : [];
  });
  return {
    linkedSymptomTypes: types,
    usualDelayHours: delays.length > 0 ? median(delays) : null,
    counts: {
      followedCount: delays.length,
      observedCount: exposed.length,
      baselineRate: controls.length > 0 ? countFollowed(controls, types) / controls.length : null,
    },
  };
}
