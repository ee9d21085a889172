// UNBUILT
import type { ReactElement } from 'react';

export function SubscriptionRow(): ReactElement | null {
  return null;
}
