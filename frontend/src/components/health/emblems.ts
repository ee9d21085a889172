import type { Emblem } from '@/components/icons/IconTile';
import type { HealthMetric } from '@/types/health';

export const HEALTH_EMBLEM: Emblem = { icon: 'heart-outline', tone: 'red' };

export const METRIC_EMBLEMS: Record<HealthMetric, Emblem> = {
  sleep: { icon: 'moon-outline', tone: 'indigo' },
  steps: { icon: 'footsteps-outline', tone: 'green' },
  exercise: { icon: 'bicycle-outline', tone: 'teal' },
  hr: { icon: 'heart-outline', tone: 'pink' },
  hrv: { icon: 'fitness-outline', tone: 'violet' },
};
