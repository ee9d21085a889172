import type { FoodTag } from '@tumwell/common/foods/types';

import type { MealItem } from './entries';
import type { DayKey, Moment } from './time';

/** An item from a photo analysis or a product label. It may have no `ingredientId` yet. */
export interface DetectedItem extends MealItem {
  tags?: FoodTag[];
}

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
  /** Computed on the device when a question is stored, so the advice never depends on the API. */
  concerns?: Concern[];
}

export interface WeeklyReport {
  id: string;
  /** The first and last of the report's 7 logged days, which need not be consecutive. */
  weekStart: DayKey;
  weekEnd: DayKey;
  body: string;
  createdAt: Moment;
}
