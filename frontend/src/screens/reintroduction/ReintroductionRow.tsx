// UNBUILT
import type { ReactElement } from 'react';

export function ReintroductionRow(): ReactElement | null {
  return null;
}
