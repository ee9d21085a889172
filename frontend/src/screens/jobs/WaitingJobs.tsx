import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Flex';
import { useJobs } from '@/hooks/useJobs';

import { JobRow } from './JobRow';

export function WaitingJobs(): ReactElement | null {
  const visibleJobs = useJobs().filter((job) => !job.isDismissed);
  if (visibleJobs.length === 0) return null;
  return (
    <Column gap="sm">
      {visibleJobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
    </Column>
  );
}
