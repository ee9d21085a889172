import type { ReactElement } from 'react';

import { Column, Row } from '@/components/layout/Flex';
import { daysIn } from '@/rules/days';
import type { Tone } from '@/theme';
import type { DayKey, DayRange } from '@/types/time';
import { formatDay } from '@/utils/format';

import { Meter } from './Meter';
import { Text } from './Text';

interface DayMetersProps {
  range: DayRange;
  today: DayKey;
  tone: Tone | 'onFill';
}

function getElapsedShare(day: DayKey, today: DayKey): number {
  if (day === today) return 0.5;
  return day < today ? 1 : 0;
}

/** A countdown with one bar for each day of `range`. Decorative: the caller states the dates. */
export function DayMeters({ range, today, tone }: DayMetersProps): ReactElement {
  const labelColor = tone === 'onFill' ? 'onFill' : 'secondary';
  return (
    <Row aria-hidden gap="xs">
      {daysIn(range).map((day) => (
        <Column key={day} grow gap="xs">
          <Meter tone={tone} share={getElapsedShare(day, today)} />
          <Text variant="tiny" color={labelColor} centered maxFontSizeMultiplier={1.1}>
            {formatDay(day, 'name').slice(0, 3)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
