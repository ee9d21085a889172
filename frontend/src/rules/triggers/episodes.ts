import { hoursBetween } from '@/rules/moments';
import type { Symptom, SymptomType } from '@/types/entries';
import type { Moment } from '@/types/time';

/** Symptoms logged together are not independent, so the model counts them as one event. */
export interface Episode {
  at: Moment;
  types: SymptomType[];
  /** The maximum over its symptoms. */
  severity: number;
}

const MAX_EPISODE_HOURS = 1;

/** `symptoms` must be in ascending time order. */
export function groupIntoEpisodes(symptoms: Symptom[]): Episode[] {
  const episodes: Episode[] = [];
  for (const { at, type, severity } of symptoms) {
    const previous = episodes.at(-1);
    if (previous && hoursBetween(previous.at, at) <= MAX_EPISODE_HOURS) {
      if (!previous.types.includes(type)) previous.types.push(type);
      previous.severity = Math.max(previous.severity, severity);
    } else {
      episodes.push({ at, types: [type], severity });
    }
  }
  return episodes;
}
