// UNBUILT
import type { ReactElement } from 'react';

export function SharingRow(): ReactElement | null {
  return null;
}
