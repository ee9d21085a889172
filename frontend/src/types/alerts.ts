import type { DayRange } from './time';

export const ALERT_KINDS = [
  'blood',
  'worstSeverity',
  'nightDiarrhoea',
  'mucus',
  'looseRun',
  'hardRun',
  'nightSymptom',
  'worseningWeek',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

interface CountedAlert extends DayRange {
  kind: Exclude<AlertKind, 'worseningWeek'>;
  /** How many entries raised it. */
  count: number;
}

export interface WorseningWeek extends DayRange {
  kind: 'worseningWeek';
  /** Symptom load on an average day of this week, and of the one before. */
  load: number;
  loadBefore: number;
}

export type PatternAlert = CountedAlert | WorseningWeek;
