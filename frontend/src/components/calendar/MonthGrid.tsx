import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { daysIn, monthOf, shiftDay } from '@/rules/days';
import { space } from '@/theme';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

interface MonthGridProps {
  /** Any day of the month to show. */
  month: DayKey;
  /** No later month can be turned to. */
  lastDay: DayKey;
  onMonthChange(month: DayKey): void;
  renderDay(day: DayKey): ReactNode;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function MonthGrid({
  month,
  lastDay,
  onMonthChange,
  renderDay,
}: MonthGridProps): ReactElement {
  const isNarrow = useIsNarrow();
  const range = monthOf(month);
  const nextMonth = shiftDay(range.to, 1);
  return (
    <Column gap="xs">
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onMonthChange(shiftDay(range.from, -1))}
        />
        <Text role="heading" variant="strong">
          {formatDay(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={nextMonth > lastDay}
          onPress={() => onMonthChange(nextMonth)}
        />
      </Row>
      <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="tiny" color="secondary" centered style={styles.cell}>
            {weekday}
          </Text>
        ))}
        {WEEKDAYS.slice(0, getISODay(parseISO(range.from)) - 1).map((weekday) => (
          <View key={`before ${weekday}`} style={styles.cell} />
        ))}
        {daysIn(range).map((day) => (
          <View key={day} style={styles.cell}>
            {renderDay(day)}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.xxs },
  // The negative margin keeps seven 44-point targets on a 320-point screen.
  narrowGrid: { marginHorizontal: -space.md },
  cell: { width: '14.28%', alignItems: 'center' },
});
