import { getJobStatus, shouldRetryAutomatically } from '@/rules/assistant/jobs';
import { ApiError } from '@/services/ports/api';
import type { Job, JobKind } from '@/types/jobs';

import type { JobStore } from './jobStore';
import type { PreconditionStore } from './preconditionStore';

interface JobRunner {
  /** Starts pending jobs and retries transient failures. */
  resumeJobs(): void;
}

interface ActiveRequest {
  jobId: string;
  controller: AbortController;
}

/** Runs at most one job of each kind, and aborts a request when its job stops being 'pending'. */
export function createJobRunner(
  jobStore: JobStore,
  preconditions: PreconditionStore,
  executeJob: (job: Job, signal: AbortSignal) => Promise<Job | null>
): JobRunner {
  const { updateJob, failJob, retryJob, removeJob } = jobStore.getState();
  const activeRequests = new Map<JobKind, ActiveRequest>();

  async function runJob(job: Job, signal: AbortSignal): Promise<void> {
    try {
      const completedJob = await executeJob(job, signal);
      if (signal.aborted) return;
      if (completedJob) updateJob(completedJob);
      else removeJob(job.id);
    } catch (error) {
      if (signal.aborted) return;
      failJob(job.id, error instanceof ApiError ? error.failure : 'storageError');
    }
  }

  /** Reconciles `activeRequests` with the jobs that are currently 'pending'. */
  function syncRequests(): void {
    const { jobs } = jobStore.getState();
    const pendingJobs = jobs.filter(
      (job) => getJobStatus(job, preconditions.getState()) === 'pending'
    );
    for (const [kind, request] of activeRequests) {
      if (pendingJobs.some((job) => job.id === request.jobId)) continue;
      request.controller.abort();
      activeRequests.delete(kind);
    }
    for (const job of pendingJobs) {
      if (activeRequests.has(job.kind)) continue;
      const controller = new AbortController();
      activeRequests.set(job.kind, { jobId: job.id, controller });
      void runJob(job, controller.signal);
    }
  }

  function resumeJobs(): void {
    for (const job of jobStore.getState().jobs) {
      if (shouldRetryAutomatically(job)) retryJob(job.id);
    }
    syncRequests();
  }

  jobStore.subscribe(syncRequests);
  preconditions.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) resumeJobs();
    else syncRequests();
  });
  return { resumeJobs };
}
