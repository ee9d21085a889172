// UNBUILT
import type { ReactElement } from 'react';

export function WeeklyReportList(): ReactElement | null {
  return null;
}
