import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/layout/Page';
import { useJob, useJobActions, useJobStatus } from '@/hooks/useJobs';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useOnUnmount } from '@/hooks/useOnUnmount';
import { useStack } from '@/hooks/useStack';
import { BLOCKED_MESSAGES, JOB_LABELS } from '@/screens/jobs/jobLabels';
import { JobNotice } from '@/screens/jobs/JobNotice';
import type { JobStatus } from '@/types/jobs';

import { ProductDetails } from './ProductDetails';

function getTitle(status: JobStatus | undefined): string {
  switch (status) {
    case 'pending':
      return 'One moment';
    case 'notFound':
    case 'offline':
    case 'networkError':
      return BLOCKED_MESSAGES.notFound.title;
    default:
      return 'No answer yet';
  }
}

export function ProductScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  const { code } = route.params;
  const stack = useStack();
  const { removeJob } = useJobActions();
  const { openFoodSearch } = useMealFormNavigation();
  const job = useJob({ kind: 'barcode', code });
  const status = useJobStatus(job);
  const isFinished = status === 'completed' || status === 'notFound';

  // An unfinished lookup stays in the queue, and is listed on the Today screen.
  useOnUnmount(() => {
    if (job && isFinished) removeJob(job.id);
  });

  if (job?.result) return <ProductDetails product={job.result} scannedAt={job.createdAt} />;
  return (
    <Page
      title="Product"
      footer={
        <>
          <Button
            label="Add manually"
            variant={status === 'pending' ? 'tinted' : 'primary'}
            onPress={openFoodSearch}
          />
          <Button label="Scan another" variant="text" onPress={() => stack.replace('Scanner')} />
        </>
      }
    >
      <BlankSlate
        emblem={JOB_LABELS.barcode.emblem}
        title={getTitle(status)}
        message={isFinished ? `Barcode ${code} is not in the catalogue yet.` : `Barcode ${code}`}
      />
      {job && !isFinished && <JobNotice job={job} />}
    </Page>
  );
}
