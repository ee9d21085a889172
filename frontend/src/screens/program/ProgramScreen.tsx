// UNBUILT
import type { ReactElement } from 'react';

export function ProgramScreen(): ReactElement | null {
  return null;
}
