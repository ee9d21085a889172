import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { useAcknowledgeJob, useJob } from '@/hooks/useJobs';
import { useWeeklyReport } from '@/hooks/useWeeklyReports';
import { calendarDateOf } from '@/rules/days';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';
import { JobNotice } from '@/screens/jobs/JobNotice';
import type { DayRange } from '@/types/time';
import { formatDay } from '@/utils/format';

interface ReportTextProps {
  week: DayRange;
}

export function ReportText({ week }: ReportTextProps): ReactElement {
  const query = useWeeklyReport(week.from);
  const job = useJob({ kind: 'weeklyReport', week });
  useAcknowledgeJob(job, Boolean(query.data));
  return (
    <Loaded query={query}>
      {(report) =>
        report ? (
          <Card>
            <Row gap="md">
              <IconTile {...JOB_LABELS.weeklyReport.emblem} />
              <Column gap="xxs" grow>
                <Text role="heading" variant="strong">
                  Your week in words
                </Text>
                <Text variant="caption" color="secondary">
                  Written by AI on {formatDay(calendarDateOf(report.createdAt))}. It can be wrong.
                </Text>
              </Column>
            </Row>
            <Text selectable>{report.body}</Text>
          </Card>
        ) : (
          job && <JobNotice job={job} />
        )
      }
    </Loaded>
  );
}
