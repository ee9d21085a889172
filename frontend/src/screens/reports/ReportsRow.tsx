// UNBUILT
import type { ReactElement } from 'react';

export function ReportsRow(): ReactElement | null {
  return null;
}
