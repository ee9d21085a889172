import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Pill } from '@/components/base/Pill';
import { usePremium } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/types/premium';

import { FEATURE_PITCHES } from './features';

interface PremiumRowProps {
  feature: PremiumFeature;
  /** The subtitle when `feature` is locked or `status` is undefined. */
  description: string;
  /** The feature's live state. Hidden from a free user. */
  status?: string;
  onPress(): void;
}

export function PremiumRow({
  feature,
  description,
  status,
  onPress,
}: PremiumRowProps): ReactElement {
  const isPremium = usePremium();
  const { emblem, name } = FEATURE_PITCHES[feature];
  return (
    <ListRow
      emblem={emblem}
      title={name}
      subtitle={isPremium && status ? status : description}
      trailing={isPremium ? undefined : <Pill label="Premium" tone="blue" />}
      onPress={onPress}
    />
  );
}
