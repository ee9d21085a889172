import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useChatMessages } from '@/hooks/useChatMessages';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';
import { formatRelativeDay } from '@/utils/format';

export function ChatRow(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const { dayStartHour } = useSettings();
  const lastMessage = useChatMessages(1).data?.[0];
  return (
    <ListRow
      emblem={JOB_LABELS.chat.emblem}
      title="Chat"
      subtitle={
        lastMessage
          ? `Last asked · ${formatRelativeDay(dayOf(lastMessage.at, dayStartHour), today)}`
          : 'Ask about your last 7 days'
      }
      onPress={() => stack.navigate('Chat')}
    />
  );
}
