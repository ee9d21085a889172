import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { space } from '@/theme';
import { formatNumber } from '@/utils/format';

interface InflammatoryEstimateProps {
  score: number;
}

const MAX_SCORE = 10;

export function InflammatoryEstimate({ score }: InflammatoryEstimateProps): ReactElement {
  return (
    <Card variant="flat" style={{ gap: space.sm }}>
      <Meter
        label="Inflammatory estimate"
        value={`${formatNumber(score)} of ${MAX_SCORE}`}
        share={score / MAX_SCORE}
        tone="amber"
      />
      <Text variant="caption" color="secondary">
        An AI’s rough guess from the photo. Lower is gentler.
      </Text>
    </Card>
  );
}
