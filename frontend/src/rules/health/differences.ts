import { mean, tTestTwoSample } from 'simple-statistics';

import type { DiaryDay } from '@/types/diary';
import { BRISTOL_TYPES, type BristolType, SYMPTOM_TYPES, type SymptomType } from '@/types/entries';
import type { LinkSide } from '@/types/health';

import { ofKind } from '../diaryDays';
import { filterBySide, MIN_GROUP_DAYS } from './groups';
import type { PairedDay } from './pairs';

const MIN_FREQUENCY_GAP = 0.2;
/** Above the usual 2, because up to 15 types are compared. */
const MIN_T_STATISTIC = 2.5;
const MAX_DIFFERENCES = 3;

/** `lower` and `higher` are the fractions of each group's days on which `type` was logged. */
type Difference<Type> = { type: Type } & Record<LinkSide, number>;

function getGap({ lower, higher }: Difference<unknown>): number {
  return Math.abs(lower - higher);
}

function findDifferences<Type>(
  pairs: PairedDay[],
  threshold: number,
  types: readonly Type[],
  hasType: (day: DiaryDay, type: Type) => boolean
): Difference<Type>[] {
  const lowerPairs = filterBySide(pairs, threshold, 'lower');
  const higherPairs = filterBySide(pairs, threshold, 'higher');
  if (Math.min(lowerPairs.length, higherPairs.length) < MIN_GROUP_DAYS) return [];

  const differences: Difference<Type>[] = [];
  for (const type of types) {
    const lowerFlags = lowerPairs.map(({ day }) => Number(hasType(day, type)));
    const higherFlags = higherPairs.map(({ day }) => Number(hasType(day, type)));
    const difference = { type, lower: mean(lowerFlags), higher: mean(higherFlags) };
    const tStatistic = Math.abs(tTestTwoSample(lowerFlags, higherFlags) ?? 0);
    if (getGap(difference) >= MIN_FREQUENCY_GAP && tStatistic >= MIN_T_STATISTIC) {
      differences.push(difference);
    }
  }
  return differences.sort((a, b) => getGap(b) - getGap(a)).slice(0, MAX_DIFFERENCES);
}

export function findSymptomDifferences(
  pairs: PairedDay[],
  threshold: number
): Difference<SymptomType>[] {
  return findDifferences(pairs, threshold, SYMPTOM_TYPES, (day, type) =>
    ofKind(day.entries, 'symptom').some((symptom) => symptom.type === type)
  );
}

/** Ignores days with no stool entry, which may be unlogged. */
export function findStoolDifferences(
  pairs: PairedDay[],
  threshold: number
): Difference<BristolType>[] {
  const pairsWithStool = pairs.filter(({ day }) => ofKind(day.entries, 'stool').length > 0);
  return findDifferences(pairsWithStool, threshold, BRISTOL_TYPES, (day, type) =>
    ofKind(day.entries, 'stool').some((stool) => stool.bristol === type)
  );
}
