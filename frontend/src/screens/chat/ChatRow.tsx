import type { ReactElement } from 'react';

import { useChatMessages } from '@/hooks/useChatMessages';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import { PremiumRow } from '@/screens/paywall/PremiumRow';
import { formatRelativeDay } from '@/utils/format';

export function ChatRow(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const { dayStartHour } = useSettings();
  const lastMessage = useChatMessages(1).data?.[0];
  const lastDay = lastMessage && dayOf(lastMessage.at, dayStartHour);
  return (
    <PremiumRow
      feature="chat"
      description="Ask about your last 7 days"
      status={lastDay && `Last asked · ${formatRelativeDay(lastDay, today)}`}
      onPress={() => stack.navigate('Chat')}
    />
  );
}
