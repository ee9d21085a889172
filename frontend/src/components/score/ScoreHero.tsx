import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/base/Card';
import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { SCORE_PART_LABELS } from '@/config/labels';
import { PENALTY_CAPS, scoreDay, wholeParts } from '@/rules/score';
import { space, useTheme } from '@/theme';
import { type DiaryDay, SCORE_PARTS } from '@/types/diary';
import type { VolumeUnit } from '@/types/settings';
import { describeWater } from '@/utils/describeDay';
import { formatPointsLost } from '@/utils/format';

import { ScoreRing } from './ScoreRing';

interface ScoreHeroProps {
  day: DiaryDay;
  unit: VolumeUnit;
  isToday: boolean;
  onExplain(): void;
  onTrends(): void;
}

export function ScoreHero({
  day,
  unit,
  isToday,
  onExplain,
  onTrends,
}: ScoreHeroProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const dailyScore = scoreDay(day);
  const penalties = dailyScore && wholeParts(dailyScore);
  const caption = isToday ? 'so far today' : 'of 100';
  return (
    <Card variant="hero" style={[styles.hero, isNarrow && styles.narrow]}>
      <Row spread>
        <Text role="heading" variant="strong" color="onFill">
          Wellness score
        </Text>
        <Touchable onPress={onTrends} style={styles.link}>
          <Text variant="control" color="onFill">
            Trends
          </Text>
          <Icon name="chevron-forward" size={15} color={colors.onFill} />
        </Touchable>
      </Row>
      <Touchable onPress={onExplain} accessibilityHint="Explains the score">
        <Row gap={isNarrow ? 'md' : 'lg'}>
          <ScoreRing
            score={dailyScore?.score ?? null}
            caption={dailyScore ? caption : 'no entries'}
            size={isNarrow ? 112 : 132}
          />
          <Column grow gap="sm">
            {SCORE_PARTS.map((part) => (
              <Meter
                key={part}
                tone="onFill"
                label={part === 'hydration' ? describeWater(day, unit) : SCORE_PART_LABELS[part]}
                value={penalties ? formatPointsLost(penalties[part]) : undefined}
                share={penalties ? 1 - penalties[part] / PENALTY_CAPS[part] : 0}
              />
            ))}
          </Column>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: space.xs },
  narrow: { paddingHorizontal: space.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
