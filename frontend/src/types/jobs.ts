import type { MealAnalysis, Product } from '@tumwell/common/wire';

import type { DayRange, Moment } from './time';

export const JOB_FAILURES = [
  'networkError',
  'timeout',
  'rateLimited',
  'serverError',
  'clientError',
  'notFound',
  'notConfigured',
  'storageError',
] as const;
export type JobFailure = (typeof JOB_FAILURES)[number];

/** A status in which a job is neither being sent nor showing its result. */
export type BlockedStatus = 'offline' | 'needsPremium' | 'needsConsent' | JobFailure;
export type JobStatus = 'pending' | 'completed' | BlockedStatus;

/** Chat replies and report bodies are written to the database, so their `result` is a marker. */
export type JobRequest =
  | { kind: 'photo'; photoUri: string; result?: MealAnalysis }
  | { kind: 'barcode'; code: string; result?: Product }
  | { kind: 'chat'; questionId: string; result?: 'stored' }
  | { kind: 'weeklyReport'; week: DayRange; result?: 'stored' };

export type JobKind = JobRequest['kind'];

/** A queued API request. It stays in the queue until the user has viewed its `result`. */
export type Job = JobRequest & {
  id: string;
  createdAt: Moment;
  failureCount: number;
  failure?: JobFailure;
  /** True when the job is hidden from the Today screen. */
  isDismissed?: boolean;
};

export type JobOf<Kind extends JobKind> = Extract<Job, { kind: Kind }>;
