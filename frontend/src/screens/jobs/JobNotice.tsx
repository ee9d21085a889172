import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import type { Action } from '@/components/base/TextLink';
import type { Emblem } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { useJobActions, useJobPreconditions } from '@/hooks/useJobs';
import { useStack } from '@/hooks/useStack';
import { getJobStatus } from '@/rules/assistant/jobs';
import { ConsentSheet } from '@/screens/sharing/ConsentSheet';
import { radius, space, themedStyles, useTheme } from '@/theme';
import type { BlockedStatus, Job } from '@/types/jobs';

import { BLOCKED_MESSAGES, JOB_LABELS } from './jobLabels';

interface JobNoticeProps {
  job: Job;
}

/** Shows the status of an unfinished `job`, with the action that unblocks it. */
export function JobNotice({ job }: JobNoticeProps): ReactElement | null {
  const styles = useStyles();
  const stack = useStack();
  const { colors } = useTheme();
  const { retryJob } = useJobActions();
  const status = getJobStatus(job, useJobPreconditions());
  const [isConsentOpen, setConsentOpen] = useState(false);
  const { pending, feature } = JOB_LABELS[job.kind];

  function openPaywall(): void {
    if (feature) stack.navigate('Paywall', { feature });
  }

  function getNoticeProps(blockedStatus: BlockedStatus): Emblem & { actions?: Action[] } {
    switch (blockedStatus) {
      case 'offline':
      case 'notConfigured':
        return { icon: 'cloud-offline-outline', tone: 'neutral' };
      case 'needsConsent': {
        const actions = [{ label: 'See what is sent', onPress: () => setConsentOpen(true) }];
        return { icon: 'shield-checkmark-outline', tone: 'blue', actions };
      }
      case 'needsPremium': {
        const actions = [{ label: 'See Premium', onPress: openPaywall }];
        return { icon: 'lock-closed-outline', tone: 'blue', actions };
      }
      default: {
        const actions = [{ label: 'Retry', onPress: () => retryJob(job.id) }];
        return { icon: 'alert-circle-outline', tone: 'amber', actions };
      }
    }
  }

  if (status === 'completed') return null;
  if (status === 'pending') {
    return (
      <Row role="status" gap="md" style={styles.pending}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="control">{pending}</Text>
      </Row>
    );
  }
  return (
    <Column role="status" aria-live="polite">
      <Notice {...BLOCKED_MESSAGES[status]} {...getNoticeProps(status)} />
      {isConsentOpen && job.kind !== 'barcode' && (
        <ConsentSheet
          purpose={job.kind}
          week={job.kind === 'weeklyReport' ? job.week : undefined}
          onAnswer={() => setConsentOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pending: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.accentTint },
}));
