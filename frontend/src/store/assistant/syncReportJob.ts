import { getJobId } from '@/rules/assistant/jobs';
import { findDueWeek } from '@/rules/assistant/reportWeeks';
import { readUnreportedDays } from '@/services/assistant/unreportedDays';
import type { Core } from '@/store/core';
import type { JobRequest } from '@/types/jobs';

import type { JobStore } from './jobStore';

/** Leaves at most one report job in the queue: for the due week, or else for an unread report. */
export async function syncReportJob({ db, time }: Core, jobStore: JobStore): Promise<void> {
  const unreportedDays = await db.read((sql) => readUnreportedDays(sql, time.getState().today));
  const week = findDueWeek(unreportedDays);
  const { jobs, enqueueJob, removeJob } = jobStore.getState();
  const existingJob = jobs.find((job) => job.kind === 'weeklyReport');

  if (!week) {
    if (existingJob && !existingJob.result) removeJob(existingJob.id);
    return;
  }
  const request: JobRequest = { kind: 'weeklyReport', week };
  if (existingJob?.id === getJobId(request)) return;
  if (existingJob) removeJob(existingJob.id);
  enqueueJob(request);
}
