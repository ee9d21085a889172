// UNBUILT
import type { ReactElement } from 'react';

export function HealthSyncScreen(): ReactElement | null {
  return null;
}
