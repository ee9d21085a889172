import type { ReactElement } from 'react';

import { Segments } from '@/components/base/Segments';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { rangeEnding } from '@/rules/days';
import { countDays } from '@/rules/trends/periods';
import type { DayKey, DayRange } from '@/types/time';
import { countOf, formatNumber } from '@/utils/format';

import { DateField } from './DateField';
import { countLoggedDays, DEFAULT_REPORT_DAYS } from './reportRange';
import { useLoggedDays } from './useLoggedDays';

interface RangePickerProps {
  range: DayRange;
  today: DayKey;
  onChange(range: DayRange): void;
}

const NO_PRESET = 0;
const PRESETS = [
  { value: DEFAULT_REPORT_DAYS, label: `${DEFAULT_REPORT_DAYS} days` },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

function describeCoverage(loggedDays: DayKey[] | undefined, range: DayRange): string {
  const rangeText = countOf(countDays(range), 'day');
  if (!loggedDays) return rangeText;
  const loggedDayCount = countLoggedDays(loggedDays, range);
  if (loggedDayCount === 0) return 'Nothing is logged on these days';
  return `${formatNumber(loggedDayCount)} of ${rangeText} logged`;
}

/** Keeps `range.from` <= `range.to`: a bound that crosses the other one moves both. */
export function RangePicker({ range, today, onChange }: RangePickerProps): ReactElement {
  const loggedDays = useLoggedDays();
  const firstLoggedDay = loggedDays?.[0] ?? today;
  const selectAllAction = {
    label: 'Whole diary',
    onPress: () => onChange({ from: firstLoggedDay, to: today }),
  };
  return (
    <Section title="Dates" action={firstLoggedDay < today ? selectAllAction : undefined}>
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
      <Text variant="caption" color="secondary">
        {describeCoverage(loggedDays, range)}
      </Text>
    </Section>
  );
}
