import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { Sheet } from '@/components/base/Sheet';
import { DayPicker } from '@/components/calendar/DayPicker';
import { TimePicker } from '@/components/calendar/TimePicker';
import { Row } from '@/components/layout/Flex';
import { parseClockTime } from '@/rules/clockTime';
import { dayOf, shiftDay } from '@/rules/days';
import { latestDayWith } from '@/rules/pickedTime';
import type { DayKey, Moment } from '@/types/time';
import { formatRelativeDay, formatTime } from '@/utils/format';

interface DayAndTimeSheetProps {
  picked?: Moment;
  now: Moment;
  dayStartHour: number;
  onPick(day: DayKey, minutes: number): void;
  onClose(): void;
}

export function DayAndTimeSheet({
  picked,
  now,
  dayStartHour,
  onPick,
  onClose,
}: DayAndTimeSheetProps): ReactElement {
  const today = dayOf(now, dayStartHour);
  const nearDays = [today, shiftDay(today, -1)];
  const [text, setText] = useState(formatTime(picked ?? now));
  const [chosenDay, setChosenDay] = useState(() => {
    const pickedDay = picked && dayOf(picked, dayStartHour);
    return pickedDay === today ? undefined : pickedDay;
  });
  const [showsCalendar, setShowsCalendar] = useState(false);

  const minutes = parseClockTime(text);
  // Until the user chooses a day, the day follows the time.
  const day = chosenDay ?? (minutes === null ? today : latestDayWith(minutes, now, dayStartHour));
  const isNear = nearDays.includes(day);

  function chooseDay(next: DayKey): void {
    setChosenDay(next);
    setShowsCalendar(false);
  }

  function confirm(): void {
    if (minutes === null) return setShowsCalendar(false);
    onPick(day, minutes);
    onClose();
  }

  return (
    <Sheet
      title="When was it?"
      onClose={onClose}
      footer={<Button label="Done" onPress={confirm} />}
    >
      <Row wrap role="radiogroup" aria-label="Day">
        {nearDays.map((near) => (
          <Chip
            key={near}
            label={formatRelativeDay(near, today)}
            checked={near === day}
            onPress={() => chooseDay(near)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isNear ? 'Earlier' : formatRelativeDay(day, today)}
          checked={!isNear}
          onPress={() => setShowsCalendar(!showsCalendar)}
        />
      </Row>
      {showsCalendar ? (
        <DayPicker value={day} lastDay={today} onChange={chooseDay} />
      ) : (
        <TimePicker text={text} onChangeText={setText} />
      )}
    </Sheet>
  );
}
