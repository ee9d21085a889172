import { LIMITS } from '@/rules/fields';
import type { VolumeUnit } from '@/types/settings';

/** The step and the ready-made amounts of a picker, in each unit's own round numbers. */
export type VolumeScale = Record<VolumeUnit, { step: number; presets: number[] }> & {
  maxMl: number;
};

export const GLASS: Record<VolumeUnit, number> = { ml: 250, flOz: 8 };

export const DRINK_SCALE: VolumeScale = {
  ml: { step: 50, presets: [150, 250, 330, 500, 750, 1000] },
  flOz: { step: 2, presets: [4, 8, 12, 16, 24, 32] },
  maxMl: LIMITS.waterMl.max,
};

export const GOAL_SCALE: VolumeScale = {
  ml: { step: 250, presets: [1500, 2000, 2500] },
  flOz: { step: 8, presets: [48, 64, 80] },
  maxMl: LIMITS.waterGoalMl.max,
};
