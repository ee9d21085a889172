import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { UsualRangeBar } from '@/components/health/UsualRangeBar';
import { Column } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import {
  calculateUsualRange,
  type Figure,
  getFigures,
  MIN_USUAL_RANGE_DAYS,
  type UsualRange,
} from '@/rules/health/figures';
import { isPartial } from '@/rules/health/pairs';
import type { HealthAnalysis, HealthMetric } from '@/types/health';
import type { DayKey } from '@/types/time';
import { formatMeasure } from '@/utils/describeHealth';
import { formatNumber, formatRelativeDay } from '@/utils/format';

interface UsualRangeCardProps {
  analysis: HealthAnalysis;
  metric: HealthMetric;
}

function formatUsualRange(metric: HealthMetric, { low, high }: UsualRange): string {
  if (Math.round(low) === Math.round(high)) return formatMeasure(metric, high);
  const lowText = metric === 'sleep' ? formatMeasure(metric, low) : formatNumber(Math.round(low));
  return `${lowText} to ${formatMeasure(metric, high)}`;
}

function describeLatest(figure: Figure, range: UsualRange, today: DayKey): string {
  const text = `${formatRelativeDay(figure.date, today)}: ${formatMeasure(figure.metric, figure.value)}`;
  if (isPartial(figure, figure.date, today)) return `${text} so far.`;
  // Compared after rounding, so that the text agrees with the numbers on screen.
  if (Math.round(figure.value) < Math.round(range.low)) return `${text}, lower than usual.`;
  if (Math.round(figure.value) > Math.round(range.high)) return `${text}, higher than usual.`;
  return `${text}, within your usual range.`;
}

export function UsualRangeCard({ analysis, metric }: UsualRangeCardProps): ReactElement {
  const figures = getFigures(analysis.healthDays, metric);
  const range = calculateUsualRange(figures, analysis.today);
  const latest = figures.at(-1);
  return (
    <Section title="Your usual range">
      <Card>
        {range && latest ? (
          <>
            <Column gap="xxs">
              <Text variant="headline">{formatUsualRange(metric, range)}</Text>
              <Text variant="caption" color="secondary">
                About half of your days fall in this range.
              </Text>
            </Column>
            {range.min < range.max && <UsualRangeBar range={range} latest={latest} />}
            <Text variant="note">{describeLatest(latest, range, analysis.today)}</Text>
          </>
        ) : (
          <Text variant="note" color="secondary">
            This shows once there are {MIN_USUAL_RANGE_DAYS} days with data.
          </Text>
        )}
      </Card>
    </Section>
  );
}
