import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPoint } from '@/components/charts/types';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { radius, space, themedStyles, useTheme } from '@/theme';
import { countOf } from '@/utils/format';

import { buildSeries, describeSeries, getPeriodUnit } from './series';
import type { Trends } from './useTrends';

const AXIS_MIN_OPTIONS = [60, 40, 20, 0];

/** Returns the highest of `AXIS_MIN_OPTIONS` that is <= every score in `points`. */
function selectAxisMin(points: ChartPoint[]): number | undefined {
  const scores = points.map(({ value }) => value).filter((value) => value !== null);
  return AXIS_MIN_OPTIONS.find((option) => option <= Math.min(...scores));
}

function describeChange(change: number, { previousScore, dayCount }: Trends): string {
  const periodText = `the ${dayCount} days before`;
  if (previousScore === null) return `No entries in ${periodText}`;
  if (change === 0) return `The same as ${periodText}`;
  return `${change > 0 ? 'Up' : 'Down'} from ${Math.round(previousScore)} in ${periodText}`;
}

function describeCoverage({ periods, summary, dayCount, isTodayLogged }: Trends): string {
  const prefix = getPeriodUnit(periods) === 'week' ? 'Weekly averages. ' : '';
  const suffix = isTodayLogged ? ', counting today so far' : '';
  return `${prefix}${summary.loggedDays} of ${dayCount} days logged${suffix}.`;
}

export function ScoreTrend(trends: Trends): ReactElement {
  const { periods, summary, previousScore } = trends;
  const styles = useStyles();
  const { colors } = useTheme();
  const score = Math.round(summary.averageScore ?? 0);
  const change = previousScore === null ? 0 : score - Math.round(previousScore);
  const points = buildSeries(periods, 'score');
  return (
    <HeroCard title="Average wellness score" titleVariant="strong">
      <Column gap="xxs">
        <Row gap="md">
          <Text variant="display" color="onFill">
            {score}
          </Text>
          {change !== 0 && (
            <Row gap="xs" style={styles.change}>
              <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={16} color={colors.onFill} />
              <Text variant="label" color="onFill">
                {countOf(Math.abs(change), 'point')}
              </Text>
            </Row>
          )}
        </Row>
        <Text variant="note" color="onFill">
          {describeChange(change, trends)}
        </Text>
      </Column>
      <LineChart
        points={points}
        summary={describeSeries('Wellness score', points)}
        tone="onFill"
        min={selectAxisMin(points)}
        max={100}
      />
      <Text variant="caption" color="onFill">
        {describeCoverage(trends)}
      </Text>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  change: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onFillWell,
  },
}));
