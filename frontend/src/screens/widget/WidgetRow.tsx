// UNBUILT
import type { ReactElement } from 'react';

export function WidgetRow(): ReactElement | null {
  return null;
}
