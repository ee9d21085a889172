import type { ReactElement } from 'react';

import { RangeTrack } from '@/components/base/RangeTrack';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import type { Figure, UsualRange } from '@/rules/health/figures';
import { formatMeasure } from '@/utils/describeHealth';

import { METRIC_EMBLEMS } from './emblems';

interface UsualRangeBarProps {
  range: UsualRange;
  latest: Figure;
}

/** A track from `range.min` to `range.max`, with the quartiles shaded and a marker at `latest`. */
export function UsualRangeBar({ range, latest }: UsualRangeBarProps): ReactElement {
  const minLabel = `Lowest ${formatMeasure(latest.metric, range.min)}`;
  const maxLabel = `Highest ${formatMeasure(latest.metric, range.max)}`;
  const getFraction = (value: number): number => (value - range.min) / (range.max - range.min);
  return (
    <Column gap="sm" accessible role="img" aria-label={`${minLabel}. ${maxLabel}.`}>
      <RangeTrack
        start={getFraction(range.low)}
        end={getFraction(range.high)}
        marker={getFraction(latest.value)}
        tone={METRIC_EMBLEMS[latest.metric].tone}
      />
      <Row spread>
        {[minLabel, maxLabel].map((label) => (
          <Text key={label} variant="tiny" color="secondary">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
