// UNBUILT
import type { ReactNode } from 'react';

import { usePremium } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/types/premium';

interface PremiumOnlyProps {
  feature: PremiumFeature;
  /** Drawn above the offer for a free user. It must hold none of the user's results. */
  preview?: ReactNode;
  children: ReactNode;
}

export function PremiumOnly({ preview, children }: PremiumOnlyProps): ReactNode {
  return usePremium() ? children : preview;
}
