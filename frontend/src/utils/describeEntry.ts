import { BRISTOL_LABELS, MOOD_LABELS, STRESS_LABELS, SYMPTOM_LABELS } from '@/config/labels';
import type { BristolType, Entry, MealItem } from '@/types/entries';
import type { VolumeUnit } from '@/types/settings';

import { capitalise, formatVolume, inSentence, listOf } from './format';

const ITEMS_NAMED = 3;

export function bristolTitle(bristol: BristolType): string {
  return `Type ${bristol}, ${BRISTOL_LABELS[bristol].name}`;
}

/** "Salmon, rice and peas", or "Salmon, rice and 3 more". */
export function summariseItems(items: Pick<MealItem, 'label'>[]): string {
  const labels = [...new Set(items.map((item) => inSentence(item.label)))];
  const rest = labels.length > ITEMS_NAMED ? labels.splice(ITEMS_NAMED - 1) : [];
  return capitalise(listOf(rest.length > 0 ? [...labels, `${rest.length} more`] : labels));
}

/** An entry in words. The detail may be empty. */
export function describeEntry(entry: Entry, unit: VolumeUnit): { title: string; detail: string } {
  switch (entry.kind) {
    case 'meal': {
      const items = summariseItems(entry.items);
      return { title: entry.name || items || 'Meal', detail: items === entry.name ? '' : items };
    }
    case 'symptom':
      return { title: SYMPTOM_LABELS[entry.type], detail: entry.note ?? '' };
    case 'stool': {
      const flags = (['blood', 'mucus'] as const).filter((flag) => entry[flag]);
      return { title: bristolTitle(entry.bristol), detail: capitalise(listOf(flags)) };
    }
    case 'water':
      return { title: 'Water', detail: formatVolume(entry.ml, unit) };
    case 'supplement':
      return { title: entry.name, detail: entry.dose };
    case 'mood':
      return {
        title: `${MOOD_LABELS[entry.mood - 1]} mood`,
        detail: STRESS_LABELS[entry.stress - 1] ?? '',
      };
  }
}
