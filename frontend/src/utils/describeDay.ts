import { volumeIn } from '@/rules/amounts';
import { waterDrunk } from '@/rules/diaryDays';
import type { DiaryDay } from '@/types/diary';
import type { VolumeUnit } from '@/types/settings';

import { formatNumber, formatVolume } from './format';

/** "Water 1.2 of 2 L". */
export function describeWater(day: DiaryDay, unit: VolumeUnit): string {
  const ml = waterDrunk(day);
  return unit === 'ml'
    ? `Water ${formatNumber(ml / 1000)} of ${formatNumber(day.waterGoalMl / 1000)} L`
    : `Water ${volumeIn(unit, ml)} of ${formatVolume(day.waterGoalMl, unit)}`;
}
