import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Segments } from '@/components/base/Segments';
import { Row } from '@/components/layout/Flex';
import { rangeEnding } from '@/rules/days';
import { countDays } from '@/rules/trends/periods';
import type { DayKey, DayRange } from '@/types/time';

import { DateField } from './DateField';
import { DEFAULT_REPORT_DAYS } from './reportRange';

interface RangePickerProps {
  range: DayRange;
  today: DayKey;
  firstLoggedDay: DayKey;
  onChange(range: DayRange): void;
}

const NO_PRESET = 0;
const MAX_PRESET_DAYS = 365;
const PRESETS = [
  { value: DEFAULT_REPORT_DAYS, label: `${DEFAULT_REPORT_DAYS} days` },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: MAX_PRESET_DAYS, label: '1 year' },
];

/** Keeps `range.from` <= `range.to`: a bound that crosses the other one moves both. */
export function RangePicker({
  range,
  today,
  firstLoggedDay,
  onChange,
}: RangePickerProps): ReactElement {
  const fullRange = { from: firstLoggedDay, to: today };
  return (
    <>
      <Segments
        label="Days up to today"
        options={PRESETS}
        value={range.to === today ? countDays(range) : NO_PRESET}
        onChange={(dayCount) => onChange(rangeEnding(today, dayCount))}
      />
      <Row>
        <DateField
          label="From"
          sheetTitle="First day"
          value={range.from}
          maxDay={today}
          onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
        />
        <DateField
          label="To"
          sheetTitle="Last day"
          value={range.to}
          maxDay={today}
          onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
        />
      </Row>
      {countDays(fullRange) > MAX_PRESET_DAYS && (
        <Button label="Use my whole diary" variant="tinted" onPress={() => onChange(fullRange)} />
      )}
    </>
  );
}
