import type { MealAnalysis, Product } from '@tumwell/common/wire';

import type { DayRange, Moment } from './time';

export const JOB_FAILURES = [
  'unreachable',
  'timeout',
  'busy',
  'serverFault',
  'refused',
  'notFound',
  'notSetUp',
  'phoneFault',
] as const;
export type JobFailure = (typeof JOB_FAILURES)[number];

export type JobStatus =
  'working' | 'ready' | 'offline' | 'needsPremium' | 'needsConsent' | JobFailure;

/** A photo's or product's result waits in its job for the user. The others go to the database. */
export type JobRequest =
  | { kind: 'photo'; photoUri: string; result?: MealAnalysis }
  | { kind: 'barcode'; code: string; result?: Product }
  | { kind: 'chat'; questionId: string }
  | { kind: 'weeklyReport'; week: DayRange };

export type JobKind = JobRequest['kind'];

/** Something that was asked of the server. */
export type Job = JobRequest & {
  id: string;
  at: Moment;
  failedTries: number;
  failure?: JobFailure;
  /** The user has taken it off Today. */
  setAside?: boolean;
};

export type JobOf<Kind extends JobKind> = Extract<Job, { kind: Kind }>;
