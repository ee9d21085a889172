import type { Emblem } from '@/components/icons/IconTile';
import type { TriggerVerdict } from '@/types/triggers';

export const VERDICT_EMBLEMS: Record<TriggerVerdict, Emblem> = {
  standsOut: { icon: 'locate-outline', tone: 'red' },
  leans: { icon: 'eye-outline', tone: 'amber' },
  noLink: { icon: 'remove-circle-outline', tone: 'neutral' },
};
