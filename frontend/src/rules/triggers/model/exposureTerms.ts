import { hoursBetween } from '@/rules/moments';
import type { Moment } from '@/types/time';

import type { Episode } from '../episodes';
import { getHoursSinceWaking } from '../sleep';
import { getObservedIntervals, type Timeline } from '../timeline';
import { selectFollowing } from '../timeSearch';
import { fitBaselineRate } from './baselineRate';
import { calculateReportDensity, DELAY_DISTRIBUTIONS } from './delays';
import { calculateIntervalProbability } from './probability';
import { fitSymptomProfile } from './symptomProfile';

interface FittedEpisode extends Episode {
  index: number;
  /** Episodes per hour at this time, under the null hypothesis. */
  baselineRate: number;
  /** Likelihood ratio of its type and severity, for each symptom profile. */
  profileRatios: number[];
}

/** What one exposure contributes to the likelihood, under one delay distribution. */
export interface ExposureTerm {
  /** Probability that a reaction would fall on a logged day. */
  observedProbability: number;
  matches: EpisodeMatch[];
}

/** An episode that could be the reaction to an exposure. */
interface EpisodeMatch extends Pick<FittedEpisode, 'index' | 'profileRatios'> {
  /** The density of a reaction at the episode's time, divided by the baseline rate. */
  timingRatio: number;
}

/** Matches with a lower density per hour barely affect the result, and are skipped for speed. */
const MIN_DENSITY = 0.002;

export function fitNullModel(episodes: Episode[], timeline: Timeline): FittedEpisode[] {
  const estimateBaselineRate = fitBaselineRate(episodes, timeline);
  const calculateProfileRatios = fitSymptomProfile(episodes);
  return episodes.map((episode, index) => ({
    ...episode,
    index,
    baselineRate: estimateBaselineRate(episode),
    profileRatios: calculateProfileRatios(episode),
  }));
}

/** Returns one term for each of `DELAY_DISTRIBUTIONS`, in the same order. */
export function calculateExposureTerms(
  exposureTime: Moment,
  episodes: FittedEpisode[],
  timeline: Timeline
): ExposureTerm[] {
  const observedIntervals = getObservedIntervals(timeline, exposureTime);
  const laterEpisodes = selectFollowing(episodes, exposureTime).map((episode) => ({
    episode,
    lagHours: hoursBetween(exposureTime, episode.at),
    hoursSinceWaking: getHoursSinceWaking(episode.at, timeline.wakingHour),
  }));

  return DELAY_DISTRIBUTIONS.map((delay) => {
    const term: ExposureTerm = { observedProbability: 0, matches: [] };
    for (const { fromHours, toHours } of observedIntervals) {
      term.observedProbability += calculateIntervalProbability(delay, fromHours, toHours);
    }
    for (const { episode, lagHours, hoursSinceWaking } of laterEpisodes) {
      const density = calculateReportDensity(delay, lagHours, hoursSinceWaking);
      if (density < MIN_DENSITY) continue;
      const { index, baselineRate, profileRatios } = episode;
      term.matches.push({ index, timingRatio: density / baselineRate, profileRatios });
    }
    return term;
  });
}
