import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { Meter } from '@/components/base/Meter';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { useJobPreconditions, useJobs } from '@/hooks/useJobs';
import { getJobStatus } from '@/rules/assistant/jobs';
import { DAYS_PER_REPORT } from '@/rules/assistant/reportWeeks';
import { describeJobStatus, BLOCKED_MESSAGES, JOB_LABELS } from '@/screens/jobs/jobLabels';
import { useOpenJob } from '@/screens/jobs/useOpenJob';
import { countOf } from '@/utils/format';

import { formatWeekTitle } from './formatWeekTitle';

interface NextReportProps {
  unreportedDayCount: number;
  isFirst: boolean;
}

/** Shows the unfinished report job, or else the progress towards the next report. */
export function NextReport({ unreportedDayCount, isFirst }: NextReportProps): ReactElement {
  const preconditions = useJobPreconditions();
  const openJob = useOpenJob();
  const job = useJobs().find((queuedJob) => queuedJob.kind === 'weeklyReport');

  if (!preconditions.isApiConfigured) {
    return <Notice tone="neutral" {...BLOCKED_MESSAGES.notConfigured} />;
  }
  if (job && !job.result) {
    return (
      <ListRow
        highlighted
        emblem={JOB_LABELS.weeklyReport.emblem}
        title={formatWeekTitle(job.week)}
        subtitle={describeJobStatus(job.kind, getJobStatus(job, preconditions))}
        onPress={() => openJob(job)}
      />
    );
  }

  const dayCount = Math.min(unreportedDayCount, DAYS_PER_REPORT);
  return (
    <Card variant="flat">
      <Meter
        label={isFirst ? 'Your first report' : 'Your next report'}
        value={`${dayCount} of ${DAYS_PER_REPORT} days`}
        share={dayCount / DAYS_PER_REPORT}
      />
      <Text variant="note" color="secondary">
        {dayCount === DAYS_PER_REPORT
          ? 'It will be written the next time you open Tumwell.'
          : `It comes after ${countOf(DAYS_PER_REPORT - dayCount, 'more logged day')}. A gap does not set you back.`}
      </Text>
    </Card>
  );
}
