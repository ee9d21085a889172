import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';

export const SUGGESTED_PROMPTS: { text: string; emblem: Emblem }[] = [
  { text: 'How has my week been?', emblem: { icon: 'calendar-outline', tone: 'blue' } },
  { text: 'What came before my symptoms?', emblem: ENTRY_EMBLEMS.symptom },
  { text: 'Is my sleep affecting my gut?', emblem: { icon: 'moon-outline', tone: 'indigo' } },
  { text: 'Which foods could I swap?', emblem: ENTRY_EMBLEMS.meal },
];
