import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandFill } from '@/components/base/BrandFill';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { useStreak } from '@/hooks/useDiary';
import { useStack } from '@/hooks/useStack';
import { useHour, useToday } from '@/hooks/useToday';
import { radius, space, useTheme } from '@/theme';
import { countOf, formatDay } from '@/utils/format';

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export const TodayHeader = memo(function TodayHeader(): ReactElement {
  const { colors } = useTheme();
  const stack = useStack();
  const today = useToday();
  const hour = useHour();
  const streak = useStreak();
  const isNarrow = useIsNarrow();
  return (
    <Row spread>
      <Touchable
        onPress={() => stack.navigate('History')}
        accessibilityHint="Opens the calendar"
        style={styles.date}
      >
        <Text variant="note" color="secondary">
          {getGreeting(hour)}
        </Text>
        <Row gap="xs">
          <Text variant="headline">{formatDay(today, isNarrow ? 'weekday' : 'long')}</Text>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Touchable>
      {streak !== undefined && (
        <BrandFill
          accessible
          role="img"
          aria-label={`Streak: ${countOf(streak, 'day')}`}
          style={styles.streak}
        >
          <Icon name="flame" size={16} color={colors.flame} />
          <Text variant="label" color="onFill">
            {countOf(streak, 'day')}
          </Text>
        </BrandFill>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
