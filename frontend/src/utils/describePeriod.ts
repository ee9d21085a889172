import { toOneDecimal } from '@/rules/amounts';
import type { VolumeUnit } from '@/types/settings';
import type { DayRange } from '@/types/time';
import {
  type PeriodSummary,
  type StoolForm,
  type StoolSummary,
  type SymptomSummary,
  type TimeOfDay,
  TIMES_OF_DAY,
  type WaterSummary,
} from '@/types/trends';

import { countOf, formatDay, formatNumber, formatVolume } from './format';

export const TIME_OF_DAY_HOURS: Record<TimeOfDay, string> = {
  night: '00–06',
  morning: '06–12',
  afternoon: '12–18',
  evening: '18–24',
};

export const STOOL_FORM_TYPES: Record<StoolForm, string> = {
  hard: '1–2',
  formed: '3–5',
  loose: '6–7',
};

export function formatAverage(value: number | null): string {
  return value === null ? '—' : formatNumber(toOneDecimal(value));
}

/** A whole percentage. Something that happened is never rounded away to 0%. */
export function formatShare(part: number, whole: number): string {
  const percent = part > 0 ? Math.round((100 * part) / whole) : 0;
  return part > 0 && percent === 0 ? '<1%' : `${percent}%`;
}

export function formatRange(
  { from, to }: DayRange,
  style?: 'short' | 'shortWithYear' | 'full'
): string {
  if (from === to) return formatDay(from, style);
  return `${formatDay(from, style)} to ${formatDay(to, style)}`;
}

export function describeSymptomDays({ symptomDays, wellDays }: SymptomSummary): string {
  if (symptomDays === 0) return `No symptoms on ${countOf(wellDays, 'day')}.`;
  const well = wellDays > 0 ? `, ${wellDays} without` : '';
  return `${countOf(symptomDays, 'day')} with symptoms${well}.`;
}

const MIN_PEAK_COUNT = 3;

/** Returns null when the highest count in `byTimeOfDay` is tied or under `MIN_PEAK_COUNT`. */
export function describePeakTime({ byTimeOfDay }: SymptomSummary): string | null {
  const maxCount = Math.max(...Object.values(byTimeOfDay));
  const peakTimes = TIMES_OF_DAY.filter((time) => byTimeOfDay[time] === maxCount);
  if (peakTimes.length > 1 || maxCount < MIN_PEAK_COUNT) return null;
  return `Most often in the ${peakTimes[0]}`;
}

export function describeWater(water: WaterSummary, unit: VolumeUnit): string | null {
  if (water.averageMl === null) return null;
  const average = formatVolume(Math.round(water.averageMl), unit);
  return `${average} on an average day, with the goal met on ${water.goalDays} of ${countOf(water.days, 'day')}.`;
}

export function describeMood({ averageStress, averageMood }: PeriodSummary): string | null {
  if (averageMood === null) return null;
  return `Stress averaged ${formatAverage(averageStress)} of 5, and mood ${formatAverage(averageMood)}.`;
}

export function describeStoolCount({ count, perDay }: StoolSummary): string {
  return `${countOf(count, 'stool')}, or ${formatAverage(perDay)} for each logged day.`;
}
