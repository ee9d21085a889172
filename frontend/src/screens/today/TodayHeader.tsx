import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { useStack } from '@/hooks/useStack';
import { useHour, useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/format';

import { StreakBadge } from './StreakBadge';

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export const TodayHeader = memo(function TodayHeader(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const hour = useHour();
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
      <StreakBadge />
    </Row>
  );
});

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
});
