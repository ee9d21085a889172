import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Field } from '@/components/base/Field';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { useToday } from '@/hooks/useToday';
import { rangeEnding } from '@/rules/days';
import { countDays } from '@/rules/trends/periods';
import { TaskProgress } from '@/screens/yourData/TaskProgress';
import type { DayKey, DayRange } from '@/types/time';
import { countOf, formatNumber } from '@/utils/format';

import { PdfIllustration } from './PdfIllustration';
import { RangePicker } from './RangePicker';
import { countLoggedDays, DEFAULT_REPORT_DAYS } from './reportRange';
import { useCreatePdf } from './useCreatePdf';
import { useLoggedDays } from './useLoggedDays';

function describeCoverage(loggedDays: DayKey[], range: DayRange): string {
  const loggedDayCount = countLoggedDays(loggedDays, range);
  if (loggedDayCount === 0) return 'Nothing is logged on these days.';
  return `${formatNumber(loggedDayCount)} of ${countOf(countDays(range), 'day')} logged. Your notes are included.`;
}

export function PdfCard(): ReactElement {
  const today = useToday();
  const loggedDays = useLoggedDays();
  const [selectedRange, setSelectedRange] = useState<DayRange>();
  const range = selectedRange ?? rangeEnding(today, DEFAULT_REPORT_DAYS);
  const { isRunning, progress, hasFailed, createPdf } = useCreatePdf();

  return (
    <Card>
      <Row gap="lg">
        <PdfIllustration />
        <Column gap="xxs" grow>
          <Text role="heading" variant="section">
            For your doctor or dietitian
          </Text>
          <Text variant="note" color="secondary">
            Your food, symptoms, stool and alerts, with charts and the full diary.
          </Text>
        </Column>
      </Row>
      <Field hint={loggedDays && describeCoverage(loggedDays, range)}>
        <RangePicker
          range={range}
          today={today}
          firstLoggedDay={loggedDays?.[0] ?? today}
          onChange={setSelectedRange}
        />
      </Field>
      {hasFailed && (
        <Notice
          tone="red"
          message="The PDF could not be made. Check that your phone has free space, then try again."
        />
      )}
      {isRunning ? (
        <TaskProgress label="Making your PDF" share={progress} />
      ) : (
        <Button label="Create PDF" icon="share-outline" onPress={() => createPdf(range)} />
      )}
    </Card>
  );
}
