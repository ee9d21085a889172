// UNBUILT
import type { ReactElement } from 'react';

export function ProgramRow(): ReactElement | null {
  return null;
}
