// UNBUILT
import type { ReactElement } from 'react';

export function PremiumBanner(): ReactElement | null {
  return null;
}
