// UNBUILT
import type { ReactElement } from 'react';

export function HistoryScreen(): ReactElement | null {
  return null;
}
