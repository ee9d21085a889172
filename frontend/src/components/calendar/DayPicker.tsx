import { type ReactElement, useState } from 'react';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { radius, themedStyles } from '@/theme';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

import { MonthGrid } from './MonthGrid';

interface DayPickerProps {
  value: DayKey;
  lastDay: DayKey;
  onChange(day: DayKey): void;
}

export function DayPicker({ value, lastDay, onChange }: DayPickerProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(value);
  return (
    <MonthGrid
      month={month}
      lastDay={lastDay}
      onMonthChange={setMonth}
      renderDay={(day) => (
        <Touchable
          role="radio"
          aria-label={formatDay(day, 'full')}
          aria-checked={day === value}
          disabled={day > lastDay}
          onPress={() => onChange(day)}
          style={day === value && styles.chosen}
        >
          <Text variant="control" color={day === value ? 'onFill' : 'text'} centered>
            {formatDay(day, 'number')}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chosen: { borderRadius: radius.pill, backgroundColor: colors.fill },
}));
