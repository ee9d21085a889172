import { BRISTOL_TYPES, type BristolType, SYMPTOM_TYPES, type SymptomType } from '@/types/entries';
import type { LinkSide } from '@/types/health';

import { ofKind } from '../diaryDays';
import { daysOnSide, MIN_GROUP_DAYS } from './groups';
import type { PairedDay } from './pairs';

const NOTABLE_GAP = 0.2;
const MOST_SHOWN = 3;

/** The share of each side's days that had this type. */
export type Difference<Type> = { type: Type } & Record<LinkSide, number>;

function differencesIn<Type>(
  types: readonly Type[],
  typesByDay: (side: LinkSide) => Type[][]
): Difference<Type>[] {
  const [lower, higher] = [typesByDay('lower'), typesByDay('higher')];
  if (Math.min(lower.length, higher.length) < MIN_GROUP_DAYS) return [];
  const shareOf = (days: Type[][], type: Type): number =>
    days.filter((day) => day.includes(type)).length / days.length;
  const gapOf = (one: Difference<Type>): number => Math.abs(one.lower - one.higher);
  return types
    .map((type) => ({ type, lower: shareOf(lower, type), higher: shareOf(higher, type) }))
    .filter((one) => gapOf(one) >= NOTABLE_GAP)
    .sort((a, b) => gapOf(b) - gapOf(a))
    .slice(0, MOST_SHOWN);
}

export function symptomDifferences(
  pairs: PairedDay[],
  threshold: number
): Difference<SymptomType>[] {
  return differencesIn(SYMPTOM_TYPES, (side) =>
    daysOnSide(pairs, threshold, side).map(({ day }) =>
      ofKind(day.entries, 'symptom').map(({ type }) => type)
    )
  );
}

/** Only days with a stool count, since a day without one may just be unlogged. */
export function stoolDifferences(pairs: PairedDay[], threshold: number): Difference<BristolType>[] {
  return differencesIn(BRISTOL_TYPES, (side) =>
    daysOnSide(pairs, threshold, side)
      .map(({ day }) => ofKind(day.entries, 'stool').map(({ bristol }) => bristol))
      .filter((stools) => stools.length > 0)
  );
}
