import { sum } from 'simple-statistics';

import { type Meal, SYMPTOM_TYPES } from '@/types/entries';

import { type Episode, episodesIn } from './episodes';
import { flareRisk, mealtimeRisk } from './risk';
import { NIGHT, TICKS_A_DAY, type Timeline } from './timeline';

/** An episode, with how many like it the person would have if no food mattered. */
export interface RatedEpisode extends Episode {
  /** In its own slot. */
  expectedHere: number;
  /** At its time of day, over all the logged days. */
  expectedAtClock: number;
  /** For each of its types: the place in SYMPTOM_TYPES, and the share of all episodes. */
  kinds: { index: number; share: number }[];
}

/** The night is taken to hold as many symptoms as this many daytime slots. */
const NIGHT_SLOTS = 4;
const SLOTS_A_DAY = 35;
/** A reaction tends to be stronger than an everyday symptom, by these odds for each point. */
const ODDS_A_SEVERITY_POINT = 1.5;
const STEADYING_EPISODES = 3;

export function baselineOf(timeline: Timeline, meals: Meal[]): RatedEpisode[] {
  const slots = [...new Set(timeline.values())];
  const episodes = episodesIn(slots);
  const onsets = episodes.map(({ slot }) => slot);
  const flare = flareRisk(slots, onsets);
  const mealtime = mealtimeRisk(slots, onsets, timeline, meals);

  const riskAtClock = new Float64Array(TICKS_A_DAY);
  for (const slot of slots) riskAtClock[slot.clock]! += flare(slot) * mealtime(slot);

  const dayCount = new Set(slots.map(({ day }) => day)).size;
  const meanSeverity = sum(episodes.map(({ severity }) => severity)) / episodes.length;
  const kinds = SYMPTOM_TYPES.map((type, index) => ({
    type,
    index,
    share:
      (episodes.filter(({ types }) => types.includes(type)).length + STEADYING_EPISODES) /
      (episodes.length + STEADYING_EPISODES * SYMPTOM_TYPES.length),
  }));

  return episodes.map((episode) => {
    const { slot, severity, types } = episode;
    const rate =
      (episodes.length / dayCount / SLOTS_A_DAY) *
      (slot.clock === NIGHT ? NIGHT_SLOTS : 1) *
      ODDS_A_SEVERITY_POINT ** (meanSeverity - severity);
    return {
      ...episode,
      expectedHere: rate * flare(slot) * mealtime(slot),
      expectedAtClock: rate * riskAtClock[slot.clock]!,
      kinds: kinds.filter(({ type }) => types.includes(type)),
    };
  });
}
