import { redFlagOf } from '@/rules/redFlags';
import { stoolForm } from '@/rules/trends/stools';
import { timeOfDay } from '@/rules/trends/symptoms';
import type { AlertKind, PatternAlert } from '@/types/alerts';
import type { DiaryDay } from '@/types/diary';
import type { Entry } from '@/types/entries';
import type { DayRange } from '@/types/time';

import { findStoolRuns } from './stoolRuns';
import { findWorseningWeeks } from './worseningWeeks';

const atNight = (entry: Entry): boolean => timeOfDay(entry.at) === 'night';
const isLoose = (entry: Entry): boolean =>
  entry.kind === 'stool' && stoolForm(entry.bristol) === 'loose';

/** Alerts that a single entry is enough to raise. */
const ENTRY_RULES: [Exclude<AlertKind, 'worseningWeek'>, (entry: Entry) => boolean][] = [
  ['blood', (entry) => entry.kind === 'stool' && entry.blood],
  ['mucus', (entry) => entry.kind === 'stool' && entry.mucus],
  ['worstSeverity', (entry) => redFlagOf(entry) === 'worstSeverity'],
  ['nightDiarrhoea', (entry) => isLoose(entry) && atNight(entry)],
  ['nightSymptom', (entry) => entry.kind === 'symptom' && atNight(entry)],
];

/** The alerts of the range's logged days. Those of one kind are in date order. */
export function findAlerts(range: DayRange, days: DiaryDay[]): PatternAlert[] {
  const daily = ENTRY_RULES.flatMap(([kind, raises]) =>
    days
      .map(({ day, entries }) => ({
        kind,
        from: day,
        to: day,
        count: entries.filter(raises).length,
      }))
      .filter(({ count }) => count > 0)
  );
  return [...daily, ...findStoolRuns(days), ...findWorseningWeeks(range, days)];
}
