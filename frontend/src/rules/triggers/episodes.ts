import { hoursBetween } from '@/rules/moments';
import type { SymptomType } from '@/types/entries';
import type { Moment } from '@/types/time';

import type { Slot } from './timeline';

/** Symptoms logged close together are one event, and so one piece of evidence. */
export interface Episode {
  at: Moment;
  slot: Slot;
  types: SymptomType[];
  /** That of its worst symptom. */
  severity: number;
}

const EPISODE_HOURS = 1;

export function episodesIn(slots: Slot[]): Episode[] {
  const episodes: Episode[] = [];
  for (const slot of slots) {
    for (const { at, type, severity } of slot.symptoms) {
      const open = episodes.at(-1);
      if (open && hoursBetween(open.at, at) <= EPISODE_HOURS) {
        if (!open.types.includes(type)) open.types.push(type);
        open.severity = Math.max(open.severity, severity);
      } else {
        episodes.push({ at, slot, types: [type], severity });
      }
    }
  }
  return episodes;
}
