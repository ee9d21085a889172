import type { Food } from '@tumwell/common/foods/types';

import type { ChatMessage, WeeklyReport } from './assistant';
import type { DailyScore, DiaryRecords, ScoringBasis } from './diary';
import type { HealthSample } from './health';
import type { Entitlement } from './premium';
import type { Challenge, ChallengeRecord, Program, ProgramRecord } from './program';
import type { Settings } from './settings';
import type { DayKey, Moment } from './time';
import type { TriggerAnalysis } from './triggers';

export type ExportFormat = 'json' | 'csv';

/** Told how much of a long task is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Everything of the user's that cannot be worked out again. */
export interface UserRecords extends DiaryRecords {
  ownFoods: Food[];
  healthSamples: HealthSample[];
  challenges: ChallengeRecord[];
  programs: ProgramRecord[];
  chatMessages: ChatMessage[];
  weeklyReports: WeeklyReport[];
}

/** What a phone holds. */
export interface StoredDiary {
  records: UserRecords;
  basis: ScoringBasis;
  /** Oldest first. */
  loggedDays: DayKey[];
  /** Each date and series that this phone's own health store has supplied. */
  syncedHealth: [DayKey, string][];
}

/** What is written to a file: the stored diary, and what the app makes of it. */
export interface DiaryExport extends StoredDiary {
  exportedAt: Moment;
  settings: Settings;
  entitlement: Entitlement;
  scores: DailyScore[];
  challenges: Challenge[];
  programs: Program[];
  /** Null when the user has never had premium. */
  analysis: TriggerAnalysis | null;
}

/** What is read from a file. Its ids may repeat. */
export interface DiaryFile {
  records: UserRecords;
  basis: ScoringBasis;
  preferences: Pick<Settings, 'conditions'> & Partial<Pick<Settings, 'volumeUnit' | 'appearance'>>;
  unknownConditions: string[];
}

export interface RestorePlan {
  file: DiaryFile;
  additions: UserRecords;
  /** How many entries differ between the file and the phone. The phone's are kept. */
  editedCount: number;
  /** Null when the phone's needs no change. */
  basis: ScoringBasis | null;
  /** Null when the phone has a diary of its own, and so keeps its settings. */
  settings: Partial<Settings> | null;
}
