import type { DayKey } from '@/types/time';

import { seededChance } from './chance';
import { getSampleSeed } from './cycle';

export interface SampleBody {
  sleepMinutes: number;
  steps: number;
  exerciseMinutes: number;
  restingHeartRate: number;
  hrv: number;
}

export const SHORT_NIGHT_MINUTES = 390;

/** What the sample person's watch recorded on a date. It is the same whenever it is asked for. */
export function sampleBodyOn(date: DayKey): SampleBody {
  const chance = seededChance(getSampleSeed(date) + 0.5);
  const exerciseMinutes = chance.happens(0.4) ? Math.round(chance.between(20, 55)) : 0;
  const strain = chance.normal(0, 1);
  const sleep = chance.happens(0.3) ? chance.between(315, 385) : chance.between(410, 495);
  return {
    sleepMinutes: Math.round(sleep),
    steps: Math.round(chance.between(3500, 8000) + exerciseMinutes * 110),
    exerciseMinutes,
    restingHeartRate: Math.round(61 + 2.2 * strain),
    hrv: Math.round(chance.normal(44 - 4 * strain, 4.5)),
  };
}
