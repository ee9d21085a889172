import type { DiaryDay } from './diary';
import type { DayKey, Moment } from './time';

export const HEALTH_METRICS = ['sleep', 'steps', 'exercise', 'hr', 'hrv'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** Samples of one metric on different bases are never pooled. */
export const HEALTH_BASES = ['asleep', 'inBed', 'resting', 'average', 'sdnn', 'rmssd'] as const;
export type HealthBasis = (typeof HEALTH_BASES)[number];

export const HEALTH_UNITS = {
  sleep: 'min',
  steps: 'count',
  exercise: 'min',
  hr: 'bpm',
  hrv: 'ms',
} as const satisfies Record<HealthMetric, string>;

export interface HealthSample {
  id: string;
  type: HealthMetric;
  basis?: HealthBasis;
  start: Moment;
  end: Moment;
  value: number;
  unit: (typeof HEALTH_UNITS)[HealthMetric];
}

/** A sample as a health store gives it, before it is summarised and stored. */
export type HealthReading = Omit<HealthSample, 'id' | 'unit'>;

/** A metric on one basis: the values that may be compared with each other. */
export interface Measure {
  metric: HealthMetric;
  basis?: HealthBasis;
}

/** One calendar date's measures. A missing measure is null, never zero. */
export interface HealthDay extends Record<HealthMetric, number | null> {
  date: DayKey;
  bases: Partial<Record<HealthMetric, HealthBasis>>;
}

export type LinkVerdict = 'clear' | 'possible' | 'none' | 'tooFewDays';
export type LinkSide = 'lower' | 'higher';

export interface LinkGroup {
  days: number;
  meanLoad: number;
}

/** The paired days whose value is under `threshold`, and those at or over it. */
export interface LinkGroups extends Record<LinkSide, LinkGroup> {
  threshold: number;
}

export interface HealthLink extends Measure {
  verdict: LinkVerdict;
  /** 0 when the symptoms are those of the measure's own date, and 1 for the day after. */
  lagDays: number;
  worseWhen: LinkSide;
  pairedDays: number;
  /** Null when there are too few days, or the measure hardly varies. */
  groups: LinkGroups | null;
  /** A stronger link whose measure moves with this one. */
  sameFindingAs: Measure | null;
}

export interface HealthFinding extends HealthLink {
  verdict: 'clear' | 'possible';
  groups: LinkGroups;
}

/** The links and their inputs. `days` holds only symptom and stool entries. */
export interface HealthAnalysis {
  links: HealthLink[];
  days: DiaryDay[];
  healthDays: HealthDay[];
  today: DayKey;
}

/** What is asked of a health store. Each kind has its own permission, and is read by itself. */
export const HEALTH_KINDS = [
  'sleep',
  'steps',
  'exercise',
  'restingHr',
  'averageHr',
  'hrv',
] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** Why a kind was not synced. `unsaved` is a failed database write; the others are failed reads. */
export type HealthFault = 'denied' | 'locked' | 'busy' | 'failed' | 'unsaved';
export type KindOutcome = 'read' | 'empty' | HealthFault;
export type KindOutcomes = Partial<Record<HealthKind, KindOutcome>>;

export type SyncProblem = HealthFault | 'missing' | 'outdated' | 'revoked' | 'partial' | 'noData';
