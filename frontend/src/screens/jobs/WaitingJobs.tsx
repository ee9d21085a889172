// UNBUILT
import type { ReactElement } from 'react';

export function WaitingJobs(): ReactElement | null {
  return null;
}
