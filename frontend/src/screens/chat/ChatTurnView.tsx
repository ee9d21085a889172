import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { ConcernNotice } from '@/components/assistant/ConcernNotice';
import { MessageBubble } from '@/components/assistant/MessageBubble';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { useAcknowledgeJob, useJob, useJobActions } from '@/hooks/useJobs';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import type { ChatTurn } from '@/rules/assistant/chatTurns';
import { dayOf } from '@/rules/days';
import { JobNotice } from '@/screens/jobs/JobNotice';
import { formatRelativeDay } from '@/utils/format';

interface ChatTurnViewProps {
  turn: ChatTurn;
  previousTurn?: ChatTurn;
  nextTurn?: ChatTurn;
  onLayout?(event: LayoutChangeEvent): void;
}

export function ChatTurnView({
  turn,
  previousTurn,
  nextTurn,
  onLayout,
}: ChatTurnViewProps): ReactElement {
  const { firstMessage, replies } = turn;
  const today = useToday();
  const { dayStartHour } = useSettings();
  const { enqueueJob } = useJobActions();
  const request = { kind: 'chat', questionId: firstMessage.id } as const;
  const job = useJob(request);
  const isAnswered = replies.length > 0 || firstMessage.role === 'assistant';
  useAcknowledgeJob(job, isAnswered);

  const day = dayOf(firstMessage.at, dayStartHour);
  const isFirstOfDay = !previousTurn || dayOf(previousTurn.firstMessage.at, dayStartHour) !== day;
  // Consecutive turns with the same top concern show its advice once, in the last of them.
  const isConcernRepeated = nextTurn?.firstMessage.concerns?.[0] === firstMessage.concerns?.[0];

  return (
    <Column gap="sm" aria-live={nextTurn ? 'off' : 'polite'} onLayout={onLayout}>
      {isFirstOfDay && (
        <Text variant="tiny" color="secondary" centered>
          {formatRelativeDay(day, today)}
        </Text>
      )}
      <MessageBubble role={firstMessage.role} text={firstMessage.text} />
      {!isConcernRepeated && <ConcernNotice concerns={firstMessage.concerns} />}
      {replies.map(({ id, role, text }) => (
        <MessageBubble key={id} role={role} text={text} />
      ))}
      {!isAnswered && job && <JobNotice job={job} />}
      {!isAnswered && !job && (
        <Notice
          tone="neutral"
          message="This question was not answered."
          actions={[{ label: 'Ask again', onPress: () => enqueueJob(request) }]}
        />
      )}
    </Column>
  );
}
