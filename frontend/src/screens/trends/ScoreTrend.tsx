import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPoint } from '@/components/charts/types';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { radius, space, themedStyles, useTheme } from '@/theme';
import { countOf } from '@/utils/format';

import { buildDailyPoints, describeSeries } from './dailyPoints';
import type { Trends } from './useTrends';

const AXIS_MIN_OPTIONS = [60, 40, 20, 0];

/** Returns the highest of `AXIS_MIN_OPTIONS` that is <= every score in `points`. */
function selectAxisMin(points: ChartPoint[]): number | undefined {
  const scores = points.map(({ value }) => value).filter((value) => value !== null);
  return AXIS_MIN_OPTIONS.find((option) => option <= Math.min(...scores));
}

function describeChange(score: number, before: number | null, length: number): string {
  const period = `the ${length} days before`;
  if (before === null) return `No entries in ${period}`;
  if (score === before) return `The same as ${period}`;
  return `${score > before ? 'Up' : 'Down'} from ${before} in ${period}`;
}

export function ScoreTrend({ calendar, summary, scoreBefore }: Trends): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const score = Math.round(summary.averageScore ?? 0);
  const before = scoreBefore === null ? null : Math.round(scoreBefore);
  const change = score - (before ?? score);
  const points = buildDailyPoints(calendar, 'score');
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
          {describeChange(score, before, calendar.length)}
        </Text>
      </Column>
      <LineChart
        points={points}
        summary={describeSeries('Wellness score', points)}
        tone="onFill"
        min={selectAxisMin(points)}
        max={100}
      />
      {summary.loggedDays < calendar.length && (
        <Text variant="caption" color="onFill">
          {summary.loggedDays} of {calendar.length} days logged
        </Text>
      )}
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
