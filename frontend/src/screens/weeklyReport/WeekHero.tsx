import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { scoreDays } from '@/rules/score';
import { radius, themedStyles } from '@/theme';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';
import { formatDay } from '@/utils/format';

import { formatWeekTitle } from './formatWeekTitle';

interface WeekHeroProps {
  week: DayRange;
  days: DiaryDay[];
  averageScore: number | null;
}

export function WeekHero({ week, days, averageScore }: WeekHeroProps): ReactElement {
  const styles = useStyles();
  const scores = scoreDays(days);
  const scoreDescription = scores
    .map(({ day, score }) => `${formatDay(day, 'long')}, ${score}`)
    .join('; ');
  return (
    <HeroCard title={formatWeekTitle(week)} titleVariant="strong">
      <Row style={styles.average}>
        <Text variant="display" color="onFill">
          {averageScore === null ? '—' : Math.round(averageScore)}
        </Text>
        <Text variant="note" color="onFill">
          average wellness score
        </Text>
      </Row>
      <Row accessible role="img" aria-label={`Scores by day: ${scoreDescription}`} spread gap="xxs">
        {scores.map(({ day, score }) => (
          <Column key={day} grow gap="xs" style={styles.day}>
            <Text variant="tag" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
              {score}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { height: `${score}%` }]} />
            </View>
            <Text variant="tiny" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
              {formatDay(day, 'shortName')}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  average: { alignItems: 'baseline' },
  day: { alignItems: 'center' },
  track: {
    width: 14,
    height: 64,
    justifyContent: 'flex-end',
    borderRadius: radius.pill,
    backgroundColor: colors.onFillTrack,
  },
  bar: { borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
