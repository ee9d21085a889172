// UNBUILT
import type { ReactElement } from 'react';

export function BodySection(): ReactElement | null {
  return null;
}
