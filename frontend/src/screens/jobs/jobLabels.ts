import type { Emblem } from '@/components/icons/IconTile';
import { FEATURE_PITCHES } from '@/screens/paywall/features';
import type { BlockedStatus, JobKind, JobStatus } from '@/types/jobs';
import type { PremiumFeature } from '@/types/premium';

interface JobLabels {
  emblem: Emblem;
  name: string;
  pending: string;
  completed: string;
  /** Undefined for a free feature. */
  feature?: PremiumFeature;
}

export const JOB_LABELS: Record<JobKind, JobLabels> = {
  photo: {
    emblem: FEATURE_PITCHES.photo.emblem,
    name: 'Meal photo',
    pending: 'Looking for foods in your photo…',
    completed: 'Check the foods',
    feature: 'photo',
  },
  barcode: {
    emblem: { icon: 'barcode-outline', tone: 'blue' },
    name: 'Barcode',
    pending: 'Looking up the product…',
    completed: 'See the product',
  },
  chat: {
    emblem: FEATURE_PITCHES.chat.emblem,
    name: 'Your question',
    pending: 'Reading your week…',
    completed: 'Read the answer',
    feature: 'chat',
  },
  weeklyReport: {
    emblem: FEATURE_PITCHES.weeklyReports.emblem,
    name: 'Weekly report',
    pending: 'Writing your report…',
    completed: 'See how it went',
    feature: 'weeklyReports',
  },
};

const RETRY_MESSAGE = 'Your request is kept, so you can try it again now or later.';

export const BLOCKED_MESSAGES: Record<BlockedStatus, { title: string; message: string }> = {
  offline: {
    title: 'Waiting for a connection',
    message: 'Your request is kept, and will be sent when you are back online.',
  },
  needsConsent: {
    title: 'Waiting for your go-ahead',
    message: 'Nothing leaves your phone until you agree.',
  },
  needsPremium: {
    title: 'Paused without Premium',
    message: 'Your request is kept, and will go on if you have Premium again.',
  },
  networkError: { title: 'The server could not be reached', message: RETRY_MESSAGE },
  timeout: { title: 'The server took too long', message: RETRY_MESSAGE },
  rateLimited: {
    title: 'The server is busy',
    message: 'Your request is kept. Try it again in a minute.',
  },
  serverError: { title: 'The server had a problem', message: RETRY_MESSAGE },
  clientError: { title: 'The server would not take this', message: RETRY_MESSAGE },
  notFound: {
    title: 'Product not found — add manually.',
    message: 'This barcode is not in the catalogue yet.',
  },
  notConfigured: {
    title: 'Not available in this version',
    message:
      'This copy of Tumwell was built without a server address, so photos, barcodes, chat and weekly reports are off. Your diary works without them.',
  },
  storageError: {
    title: 'That could not be read or saved',
    message: 'Check that your phone has free space, then try again.',
  },
};

export function describeJobStatus(kind: JobKind, status: JobStatus): string {
  if (status === 'pending' || status === 'completed') return JOB_LABELS[kind][status];
  return BLOCKED_MESSAGES[status].title;
}
