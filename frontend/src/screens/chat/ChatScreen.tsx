import type { ReactElement } from 'react';

import { MessageBubble } from '@/components/assistant/MessageBubble';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { usePremium } from '@/hooks/usePremium';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';

import { Conversation } from './Conversation';
import { SUGGESTED_PROMPTS } from './prompts';

export function ChatScreen(): ReactElement {
  if (usePremium()) return <Conversation />;
  return (
    <Page title="AI chat">
      <Section title="Things you could ask">
        {SUGGESTED_PROMPTS.map(({ text }) => (
          <MessageBubble key={text} role="user" text={text} />
        ))}
      </Section>
      <PremiumOnly feature="chat">{null}</PremiumOnly>
    </Page>
  );
}
