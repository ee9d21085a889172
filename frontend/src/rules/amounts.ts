import type { VolumeUnit } from '@/types/settings';

const ML_PER_US_FL_OZ = 29.5735295625;

/** What each unit that may be typed after a number is worth. The empty key is "no unit typed". */
export type UnitSizes = Record<string, number>;

const GRAM_SIZES: UnitSizes = { '': 1, g: 1, gram: 1, grams: 1, ml: 1, kg: 1000, oz: 28.35 };
const ML_SIZES: UnitSizes = { ml: 1, l: 1000, oz: ML_PER_US_FL_OZ, floz: ML_PER_US_FL_OZ };
const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, flOz: ML_PER_US_FL_OZ };

const NUMBER_AND_UNIT = /^([\d.,]*\d[.,]?)([a-z]*)$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads "1,5" as one and a half and "2,000" as two thousand. Nobody weighs to the milligram, so
 * three digits after the mark are thousands, unless the unit is itself a thousand ("1.250 l").
 */
function parseAmount(text: string, sizes: UnitSizes): number | null {
  const typed = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, digits = '', unit = ''] = NUMBER_AND_UNIT.exec(typed) ?? [];
  const size = sizes[unit] ?? NaN;
  const isGrouped = size < 1000 && THOUSANDS.test(digits);
  const amount = Number(digits.replace(/[.,]/, isGrouped ? '' : '.')) * size;
  return digits && Number.isFinite(amount) ? amount : null;
}

export function toOneDecimal(amount: number): number {
  return Math.round(amount * 10) / 10;
}

export function parseGrams(text: string): number | null {
  const grams = parseAmount(text, GRAM_SIZES);
  return grams === null ? null : toOneDecimal(grams);
}

/** Whole millilitres. A bare number is in the user's unit. */
export function parseVolume(text: string, unit: VolumeUnit): number | null {
  const ml = parseAmount(text, { ...ML_SIZES, '': ML_PER_UNIT[unit] });
  return ml === null ? null : Math.round(ml);
}

export function volumeIn(unit: VolumeUnit, ml: number): number {
  return toOneDecimal(ml / ML_PER_UNIT[unit]);
}

export function toMl(amount: number, unit: VolumeUnit): number {
  return Math.round(amount * ML_PER_UNIT[unit]);
}
