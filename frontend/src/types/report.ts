import type { PatternAlert } from './alerts';
import type { DiaryDay } from './diary';
import type { HealthLink } from './health';
import type { Challenge } from './program';
import type { Settings } from './settings';
import type { DayKey, DayRange } from './time';
import type { PeriodSummary } from './trends';
import type { TriggerAnalysis } from './triggers';

/** The input of the PDF for a care provider. */
export interface CareReport {
  range: DayRange;
  today: DayKey;
  settings: Settings;
  /** The logged days in `range`, oldest first. */
  days: DiaryDay[];
  summary: PeriodSummary;
  alerts: PatternAlert[];
  /** Only the links with `pairedDays` > 0. */
  healthLinks: HealthLink[];
  /** Null without premium. */
  triggers: TriggerAnalysis | null;
  /** The challenges started by `range.to`. Empty without premium. */
  challenges: Challenge[];
  /** True when the food is tagged gluten and `settings.conditions` includes coeliac disease. */
  hasGlutenWarning(food: { ingredientId?: string }): boolean;
}
