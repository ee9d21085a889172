// UNBUILT
import type { ReactElement } from 'react';

export function RemindersRow(): ReactElement | null {
  return null;
}
