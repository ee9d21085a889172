// UNBUILT
import type { ReactElement } from 'react';

import type { Symptom } from '@/types/entries';

export function LikelyMeal(_props: { symptom: Symptom }): ReactElement | null {
  return null;
}
