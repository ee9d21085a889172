import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/IconButton';
import { ListRow } from '@/components/base/ListRow';
import { Pill } from '@/components/base/Pill';
import { Column, Row } from '@/components/layout/Flex';
import { useJobActions, useJobPreconditions } from '@/hooks/useJobs';
import { getJobStatus } from '@/rules/assistant/jobs';
import { radius, space, themedStyles } from '@/theme';
import type { Job } from '@/types/jobs';

import { describeJobStatus, JOB_LABELS } from './jobLabels';
import { useOpenJob } from './useOpenJob';

interface JobRowProps {
  job: Job;
}

export function JobRow({ job }: JobRowProps): ReactElement {
  const styles = useStyles();
  const { dismissJob } = useJobActions();
  const status = getJobStatus(job, useJobPreconditions());
  const openJob = useOpenJob();
  const { emblem, name } = JOB_LABELS[job.kind];
  return (
    <Row gap="xxs" style={styles.row}>
      <Column grow>
        <ListRow
          emblem={emblem}
          title={name}
          subtitle={describeJobStatus(job.kind, status)}
          trailing={status === 'completed' && <Pill label="Ready" tone="low" />}
          onPress={() => openJob(job)}
        />
      </Column>
      <IconButton
        icon="close"
        label={`Dismiss ${name.toLowerCase()}`}
        onPress={() => dismissJob(job)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingRight: space.xs, borderRadius: radius.card, backgroundColor: colors.surface },
}));
