// UNBUILT
import type { ReactElement } from 'react';

export function HealthSyncRow(): ReactElement | null {
  return null;
}
