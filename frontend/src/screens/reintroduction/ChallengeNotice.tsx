// UNBUILT
import type { ReactElement } from 'react';

export function ChallengeNotice(): ReactElement | null {
  return null;
}
