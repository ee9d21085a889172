// UNBUILT
import type { ReactElement } from 'react';

export function TriggersSection(): ReactElement | null {
  return null;
}
