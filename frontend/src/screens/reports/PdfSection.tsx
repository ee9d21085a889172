import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { useToday } from '@/hooks/useToday';
import { rangeEnding } from '@/rules/days';
import { TaskProgress } from '@/screens/yourData/TaskProgress';
import type { DayRange } from '@/types/time';

import { PdfIntro } from './PdfIntro';
import { RangePicker } from './RangePicker';
import { DEFAULT_REPORT_DAYS } from './reportRange';
import { useCreatePdf } from './useCreatePdf';

export function PdfSection(): ReactElement {
  const today = useToday();
  const [selectedRange, setSelectedRange] = useState<DayRange>();
  const range = selectedRange ?? rangeEnding(today, DEFAULT_REPORT_DAYS);
  const { isRunning, progress, hasFailed, createPdf } = useCreatePdf();

  return (
    <>
      <PdfIntro />
      <RangePicker range={range} today={today} onChange={setSelectedRange} />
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
    </>
  );
}
