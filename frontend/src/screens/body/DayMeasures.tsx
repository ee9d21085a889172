// UNBUILT
import type { ReactElement } from 'react';

import type { DayKey } from '@/types/time';

export function DayMeasures(_props: { day: DayKey }): ReactElement | null {
  return null;
}
