import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getJobId, getJobStatus, type JobPreconditions } from '@/rules/assistant/jobs';
import type { JobState } from '@/store/assistant/jobStore';
import type { Job, JobOf, JobRequest, JobStatus } from '@/types/jobs';

import { useRuntime } from './useRuntime';

export function useJobs(): Job[] {
  return useStore(useRuntime().assistant.jobs, (state) => state.jobs);
}

/** The actions are stable, so this hook does not subscribe to the store. */
export function useJobActions(): Omit<JobState, 'jobs'> {
  return useRuntime().assistant.jobs.getState();
}

export function useJobPreconditions(): JobPreconditions {
  return useStore(useRuntime().assistant.preconditions);
}

/** Returns the queued job for `request`, if there is one. */
export function useJob<Request extends JobRequest>(
  request: Request
): JobOf<Request['kind']> | undefined {
  const id = getJobId(request);
  return useStore(useRuntime().assistant.jobs, ({ jobs }) =>
    jobs.find((job): job is JobOf<Request['kind']> => job.id === id)
  );
}

export function useJobStatus(job: Job | undefined): JobStatus | undefined {
  const preconditions = useJobPreconditions();
  return job && getJobStatus(job, preconditions);
}

/** Removes `job` from the queue once `isResultVisible` is true. */
export function useAcknowledgeJob(job: Job | undefined, isResultVisible: boolean): void {
  const { removeJob } = useJobActions();
  useEffect(() => {
    if (job && isResultVisible) removeJob(job.id);
  }, [removeJob, job, isResultVisible]);
}
