import type { DayKey, Moment } from './time';

/** Reasons to advise seeing a clinician, most urgent first. */
export const CONCERNS = [
  'emergency',
  'bloodyDiarrhoea',
  'blackStool',
  'blood',
  'worstSeverity',
  'warningSign',
] as const;
export type Concern = (typeof CONCERNS)[number];

export const CHAT_ROLES = ['user', 'assistant'] as const;

export interface ChatMessage {
  id: string;
  role: (typeof CHAT_ROLES)[number];
  text: string;
  at: Moment;
  /** Found by code when a question is asked, so its advice does not depend on the server. */
  concerns?: Concern[];
}

export interface WeeklyReport {
  id: string;
  /** The first and last of its seven logged days, which need not be in a row. */
  weekStart: DayKey;
  weekEnd: DayKey;
  body: string;
  createdAt: Moment;
}
