import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import type { ScorePart } from '@/types/diary';

export const SCORE_PART_EMBLEMS: Record<ScorePart, Emblem> = {
  symptom: ENTRY_EMBLEMS.symptom,
  stool: ENTRY_EMBLEMS.stool,
  meal: ENTRY_EMBLEMS.meal,
  hydration: ENTRY_EMBLEMS.water,
};
