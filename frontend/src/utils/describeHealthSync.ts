import { HEALTH_KIND_LABELS } from '@/config/labels';
import {
  HEALTH_KINDS,
  type KindOutcome,
  type KindOutcomes,
  type SyncProblem,
} from '@/types/health';

import { inSentence, listOf } from './format';

export type SyncStatus = SyncProblem | 'off';

interface SourceInfo {
  name: string;
  accessPath: string;
  openInstallPage?: unknown;
}

export interface StatusText {
  title: string;
  message: string;
}

function formatKinds(outcomes: KindOutcomes, outcome: KindOutcome): string {
  const kinds = HEALTH_KINDS.filter((kind) => outcomes[kind] === outcome);
  return listOf(kinds.map((kind) => inSentence(HEALTH_KIND_LABELS[kind])));
}

export function describeSyncStatus(
  status: SyncStatus,
  outcomes: KindOutcomes,
  { name, accessPath, openInstallPage }: SourceInfo
): StatusText {
  const directions = `open ${name}, ${accessPath}`;
  const failedKinds = formatKinds(outcomes, 'failed') || 'your health data';
  const texts: Record<SyncStatus, StatusText> = {
    off: {
      title: 'Health sync is off',
      message: 'Turn it on to see whether your symptoms go with your sleep, activity or heart.',
    },
    denied: {
      title: 'Access was not given',
      message: `Body insights stay off without it. To allow it, ${directions}.`,
    },
    revoked: {
      title: 'Health access was turned off',
      message: `What was already read is kept. To carry on, ${directions}.`,
    },
    partial: {
      title: 'Some measures are not shared',
      message: `To add ${formatKinds(outcomes, 'denied')}, ${directions}.`,
    },
    noData: {
      title: 'No data found',
      message: `${name} gave no recent sleep, activity or heart data. Check that your watch or fitness app saves to it. To check access, ${directions}.`,
    },
    missing: openInstallPage
      ? {
          title: `${name} is not installed`,
          message: 'It is the free app that passes on data from your phone and watch.',
        }
      : {
          title: `${name} is not on this device`,
          message: 'Everything else in Tumwell works without it.',
        },
    outdated: {
      title: `${name} needs an update`,
      message: 'Update it, then come back here.',
    },
    locked: {
      title: 'Your phone was locked',
      message: 'Health data can only be read while it is unlocked. Tumwell will try again shortly.',
    },
    busy: {
      title: `${name} is busy`,
      message: 'It limits how often apps may read. Nothing is lost. Try again in a few minutes.',
    },
    unsaved: {
      title: 'Health data could not be saved',
      message: 'Check that your phone has free space, then try again.',
    },
    failed: {
      title: 'Health sync did not finish',
      message: `Tumwell could not read ${failedKinds}. What was already read is kept.`,
    },
  };
  return texts[status];
}
