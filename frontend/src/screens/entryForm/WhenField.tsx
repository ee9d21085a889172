import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import { formatRelativeDay, formatTime } from '@/utils/format';

import { DayAndTimeSheet } from './DayAndTimeSheet';
import type { EntryTime } from './useEntryTime';

interface WhenFieldProps {
  time: EntryTime;
}

const QUICK_TIMES = [
  { minutesAgo: 0, label: 'Now' },
  { minutesAgo: 30, label: '30 min ago' },
  { minutesAgo: 60, label: '1 h ago' },
];

export function WhenField({ time }: WhenFieldProps): ReactElement {
  const { clock } = useRuntime().ports;
  const { dayStartHour } = useSettings();
  const today = useToday();
  const isNarrow = useIsNarrow();
  // Without this label, the four chips fit on one row at 320 points.
  const defaultLabel = isNarrow ? undefined : 'Other';
  const [isPicking, setPicking] = useState(false);
  const picked = typeof time.choice === 'number' ? undefined : time.choice;
  const pickedLabel =
    picked && `${formatRelativeDay(dayOf(picked, dayStartHour), today)}, ${formatTime(picked)}`;

  return (
    <Field label="When" error={time.error}>
      <Row wrap gap={isNarrow ? 'xs' : 'sm'} role="radiogroup" aria-label="When">
        {QUICK_TIMES.map(({ minutesAgo, label }) => (
          <Chip
            key={label}
            label={label}
            checked={time.choice === minutesAgo}
            onPress={() => time.chooseMinutesAgo(minutesAgo)}
          />
        ))}
        <Chip
          icon="time-outline"
          label={pickedLabel ?? defaultLabel}
          aria-label={pickedLabel ?? 'Other time'}
          checked={picked !== undefined}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <DayAndTimeSheet
          picked={picked}
          now={clock.now()}
          dayStartHour={dayStartHour}
          onPick={time.pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
