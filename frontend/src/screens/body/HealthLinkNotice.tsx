// UNBUILT
import type { ReactElement } from 'react';

export function HealthLinkNotice(): ReactElement | null {
  return null;
}
