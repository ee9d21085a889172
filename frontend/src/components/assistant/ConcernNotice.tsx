import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { EMERGENCY_SIGNS } from '@/config/careAdvice';
import { CONCERN_ADVICE } from '@/config/concernAdvice';
import type { Concern } from '@/types/assistant';

interface ConcernNoticeProps {
  /** Most urgent first. */
  concerns?: Concern[];
}

/** Renders only `concerns[0]`, because less urgent advice would contradict it. */
export function ConcernNotice({ concerns = [] }: ConcernNoticeProps): ReactElement | null {
  const [mostUrgent] = concerns;
  if (!mostUrgent) return null;
  const { title, advice } = CONCERN_ADVICE[mostUrgent];
  return (
    <Notice
      tone="red"
      icon="medical-outline"
      title={title}
      message={`${advice} ${EMERGENCY_SIGNS}`}
    />
  );
}
