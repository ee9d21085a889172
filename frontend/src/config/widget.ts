import type { WidgetFace } from '@/types/widget';

import { ENTRY_LABELS } from './labels';
import { formLink } from './links';

/** As named in app.json, for both platforms. */
export const WIDGET_NAME = 'DiaryWidget';

export const WIDGET_LINKS = (['meal', 'symptom', 'stool', 'water'] as const).map((kind) => ({
  label: ENTRY_LABELS[kind],
  url: formLink(kind),
}));

export const BLANK_FACE: WidgetFace = {
  fromMs: 0,
  heading: 'Tumwell',
  score: '—',
  scoreShare: 0,
  streak: 'Start a streak',
  water: 'No water logged',
};
