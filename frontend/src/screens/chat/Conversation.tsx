import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/layout/Page';
import { useJobPreconditions } from '@/hooks/useJobs';
import { BLOCKED_MESSAGES } from '@/screens/jobs/jobLabels';
import { ConsentSheet } from '@/screens/sharing/ConsentSheet';
import { SCREEN_EDGE, space } from '@/theme';

import { ChatOptionsSheet } from './ChatOptionsSheet';
import { Composer } from './Composer';
import { Thread } from './Thread';
import { useQuestionSender } from './useQuestionSender';

const OFFLINE = {
  title: 'You are offline',
  message: 'Reconnect to ask a question.',
};

export function Conversation(): ReactElement {
  const { isOnline, isApiConfigured } = useJobPreconditions();
  const sender = useQuestionSender();
  const [isOptionsOpen, setOptionsOpen] = useState(false);
  const canSend = isOnline && isApiConfigured;

  return (
    <Page
      title="AI chat"
      scrolls={false}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          variant="onFill"
          label="Chat options"
          onPress={() => setOptionsOpen(true)}
        />
      }
      footer={
        <Composer
          disabled={!canSend}
          hasSaveError={sender.hasSaveError}
          onSend={sender.submitQuestion}
        />
      }
    >
      {!canSend && (
        <View role="status" style={styles.banner}>
          <Notice
            tone="amber"
            icon="cloud-offline-outline"
            {...(isApiConfigured ? OFFLINE : BLOCKED_MESSAGES.notConfigured)}
          />
        </View>
      )}
      <Thread onSelectPrompt={canSend ? sender.submitQuestion : undefined} />
      {sender.isAwaitingConsent && (
        <ConsentSheet purpose="chat" onAnswer={sender.handleConsentAnswer} />
      )}
      {isOptionsOpen && <ChatOptionsSheet onClose={() => setOptionsOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_EDGE, paddingTop: space.md },
});
