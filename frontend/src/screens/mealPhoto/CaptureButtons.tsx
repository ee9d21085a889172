// UNBUILT
import type { ReactElement } from 'react';

export function CaptureButtons(): ReactElement | null {
  return null;
}
