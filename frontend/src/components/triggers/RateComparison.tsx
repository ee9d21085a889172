import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { Column } from '@/components/layout/Flex';
import type { Tone } from '@/theme';
import type { TriggerCounts } from '@/types/triggers';
import { formatShare } from '@/utils/describePeriod';

interface RateComparisonProps {
  counts: TriggerCounts;
  tone: Tone;
}

/** Draws the symptom rate after a food above the rate in its control windows. */
export function RateComparison({ counts, tone }: RateComparisonProps): ReactElement {
  const { followedCount, observedCount, baselineRate } = counts;
  return (
    <Column gap="sm">
      <Meter
        tone={tone}
        label="After eating it"
        value={formatShare(followedCount, observedCount)}
        share={followedCount / observedCount}
      />
      {baselineRate !== null && (
        <Meter
          faint
          tone={tone}
          label="Same hours without it"
          value={formatShare(baselineRate, 1)}
          share={baselineRate}
        />
      )}
    </Column>
  );
}
