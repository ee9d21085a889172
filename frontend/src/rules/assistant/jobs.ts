import type { Job, JobFailure, JobRequest, JobStatus } from '@/types/jobs';
import type { SharingPurpose } from '@/types/settings';

/** The app state that determines whether a job may be sent. */
export interface JobPreconditions {
  isApiConfigured: boolean;
  isOnline: boolean;
  isPremium: boolean;
  sharingAgreed: SharingPurpose[];
}

const TRANSIENT_FAILURES: JobFailure[] = ['networkError', 'timeout', 'rateLimited', 'serverError'];
const MAX_AUTOMATIC_ATTEMPTS = 3;

/** Equal requests get equal ids, which deduplicates the queue. */
export function getJobId(request: JobRequest): string {
  switch (request.kind) {
    case 'photo':
      return `photo:${request.photoUri}`;
    case 'barcode':
      return `barcode:${request.code}`;
    case 'chat':
      return `chat:${request.questionId}`;
    case 'weeklyReport':
      return `weeklyReport:${request.week.from}:${request.week.to}`;
  }
}

/** The runner sends only 'pending' jobs, so this is the single consent and premium check. */
export function getJobStatus(job: Job, preconditions: JobPreconditions): JobStatus {
  const { isApiConfigured, isOnline, isPremium, sharingAgreed } = preconditions;
  if (job.kind !== 'barcode' && !isPremium) return 'needsPremium';
  if (job.result) return 'completed';
  if (job.failure === 'notFound') return 'notFound';
  if (!isApiConfigured) return 'notConfigured';
  if (job.kind !== 'barcode' && !sharingAgreed.includes(job.kind)) return 'needsConsent';
  if (!isOnline) return 'offline';
  return job.failure ?? 'pending';
}

export function shouldRetryAutomatically({ failure, failureCount }: Job): boolean {
  const isTransient = failure !== undefined && TRANSIENT_FAILURES.includes(failure);
  return isTransient && failureCount < MAX_AUTOMATIC_ATTEMPTS;
}
