// UNBUILT
import type { ReactElement } from 'react';

export function RemindersScreen(): ReactElement | null {
  return null;
}
