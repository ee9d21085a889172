import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { TextField } from '@/components/base/TextField';
import { Column, Row } from '@/components/layout/Flex';
import { clockTime, parseClockTime } from '@/rules/clockTime';
import { TIME_MESSAGE } from '@/rules/fields';
import { radius } from '@/theme';

interface TimePickerProps {
  /** The time as typed. `parseClockTime` reads it. */
  text: string;
  onChangeText(text: string): void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 10, 20, 30, 40, 50];

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** One tap for the hour, one more for the minutes, or type the exact time. */
export function TimePicker({ text, onChangeText }: TimePickerProps): ReactElement {
  const minutes = parseClockTime(text);
  const hourStart = Math.floor((minutes ?? 0) / minutesInHour) * minutesInHour;
  return (
    <Column>
      <TextField
        label="Time"
        labelHidden
        icon="time-outline"
        value={text}
        onChangeText={onChangeText}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        error={minutes === null ? TIME_MESSAGE : undefined}
      />
      <Row wrap gap="xs" role="radiogroup" aria-label="Hour">
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            label={twoDigits(hour)}
            aria-label={`Hour ${twoDigits(hour)}`}
            checked={minutes !== null && hour * minutesInHour === hourStart}
            onPress={() => onChangeText(clockTime(hour * minutesInHour))}
            style={[styles.cell, styles.hour]}
          />
        ))}
      </Row>
      <Row gap="xs" role="radiogroup" aria-label="Minutes">
        {MINUTES.map((past) => (
          <Chip
            key={past}
            label={`:${twoDigits(past)}`}
            checked={hourStart + past === minutes}
            onPress={() => onChangeText(clockTime(hourStart + past))}
            style={styles.cell}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '15%', flexGrow: 1, paddingHorizontal: 0 },
  hour: { borderRadius: radius.control },
});
