// UNBUILT
import type { ReactElement } from 'react';

export function SettingsRow(): ReactElement | null {
  return null;
}
