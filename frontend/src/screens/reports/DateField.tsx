import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { DayPicker } from '@/components/calendar/DayPicker';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { radius, space, themedStyles } from '@/theme';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

interface DateFieldProps {
  label: string;
  sheetTitle: string;
  value: DayKey;
  maxDay: DayKey;
  onChange(day: DayKey): void;
}

export function DateField({
  label,
  sheetTitle,
  value,
  maxDay,
  onChange,
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(day: DayKey): void {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <Touchable
        aria-label={`${label} ${formatDay(value, 'full')}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <Row spread>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Icon name="calendar-outline" size={16} />
        </Row>
        <Text variant="label">{formatDay(value, 'shortWithYear')}</Text>
      </Touchable>
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)}>
          <DayPicker value={value} lastDay={maxDay} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
}));
