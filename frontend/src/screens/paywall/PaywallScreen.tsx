// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PremiumFeature } from '@/types/premium';

export function PaywallScreen(
  _props: StaticScreenProps<{ feature: PremiumFeature } | undefined>
): ReactElement | null {
  return null;
}
