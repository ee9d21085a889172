import type { Emblem } from '@/components/icons/IconTile';
import type { Tone } from '@/theme';
import type { EntryKind } from '@/types/entries';

export const ENTRY_EMBLEMS: Record<EntryKind, Emblem> = {
  meal: { icon: 'restaurant-outline', tone: 'green' },
  symptom: { icon: 'pulse-outline', tone: 'red' },
  stool: { icon: 'toilet-outline', tone: 'amber' },
  water: { icon: 'water-outline', tone: 'blue' },
  supplement: { icon: 'medkit-outline', tone: 'violet' },
  mood: { icon: 'happy-outline', tone: 'pink' },
};

export const NO_SYMPTOMS_EMBLEM: Emblem = { icon: 'checkmark-circle-outline', tone: 'teal' };

export function severityTone(severity: number): Tone {
  if (severity <= 3) return 'low';
  return severity <= 6 ? 'moderate' : 'high';
}
