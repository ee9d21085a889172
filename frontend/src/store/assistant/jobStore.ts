import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getJobId } from '@/rules/assistant/jobs';
import { jobSchema } from '@/rules/assistant/jobSchema';
import type { Core } from '@/store/core';
import type { Job, JobFailure, JobRequest } from '@/types/jobs';
import { parseStoredJson } from '@/utils/storedJson';

export const JOBS_KEY = 'tumwell.jobs';

/** Every action except `enqueueJob` is a no-op for a job that is no longer in the queue. */
export interface JobState {
  /** Oldest first. */
  jobs: Job[];
  /** Replaces any existing job for an equal `request`. */
  enqueueJob(request: JobRequest): void;
  updateJob(job: Job): void;
  failJob(id: string, failure: JobFailure): void;
  retryJob(id: string): void;
  removeJob(id: string): void;
  /** Removes `job`. An unfinished report job is only hidden, as it would be enqueued again. */
  dismissJob(job: Job): void;
}

export type JobStore = StoreApi<JobState>;

export async function openJobStore({ ports, snacks, lifecycle }: Core): Promise<JobStore> {
  const { storage, clock } = ports;
  const storedJson = (await storage.getItem(JOBS_KEY)) ?? '[]';
  const writeMutex = new Mutex();

  const store = createStore<JobState>((set, get) => {
    // After a failed write the jobs still run from memory, but do not survive a restart.
    function saveJobs(jobs: Job[]): void {
      writeMutex
        .runExclusive(() => storage.setItem(JOBS_KEY, JSON.stringify(jobs)))
        .catch(snacks.getState().showSaveError);
      set({ jobs });
    }

    function hasJob(id: string): boolean {
      return get().jobs.some((job) => job.id === id);
    }

    function modifyJob(id: string, modify: (job: Job) => Job): void {
      if (hasJob(id)) saveJobs(get().jobs.map((job) => (job.id === id ? modify(job) : job)));
    }

    function removeJob(id: string): void {
      if (hasJob(id)) saveJobs(get().jobs.filter((job) => job.id !== id));
    }

    return {
      jobs: parseStoredJson(storedJson, jobSchema.array()) ?? [],
      enqueueJob(request) {
        const id = getJobId(request);
        const otherJobs = get().jobs.filter((job) => job.id !== id);
        saveJobs([...otherJobs, { ...request, id, createdAt: clock.now(), failureCount: 0 }]);
      },
      updateJob: (job) => modifyJob(job.id, () => job),
      failJob: (id, failure) =>
        modifyJob(id, (job) => ({ ...job, failure, failureCount: job.failureCount + 1 })),
      retryJob: (id) => modifyJob(id, (job) => ({ ...job, failure: undefined })),
      removeJob,
      dismissJob({ id, kind, result }) {
        const isUnfinishedReport = kind === 'weeklyReport' && !result;
        if (isUnfinishedReport) modifyJob(id, (job) => ({ ...job, isDismissed: true }));
        else removeJob(id);
      },
    };
  });

  lifecycle.erase.on(() => {
    store.setState({ jobs: [] });
    return writeMutex.runExclusive(() => storage.removeItem(JOBS_KEY));
  });
  return store;
}
