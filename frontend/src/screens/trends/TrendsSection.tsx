// UNBUILT
import type { ReactElement } from 'react';

export function TrendsSection(): ReactElement | null {
  return null;
}
