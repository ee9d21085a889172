import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Loaded } from '@/components/base/Loaded';
import { useChatMessages } from '@/hooks/useChatMessages';
import { groupIntoTurns } from '@/rules/assistant/chatTurns';
import { SCREEN_EDGE, space } from '@/theme';

import { ChatTurnView } from './ChatTurnView';
import { EmptyThread, FollowUpPrompts } from './SuggestedPrompts';

interface ThreadProps {
  /** Undefined while sending is disabled, which hides the suggested prompts. */
  onSelectPrompt?(text: string): void;
}

const PAGE_SIZE = 40;

export function Thread({ onSelectPrompt }: ThreadProps): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // Loading an earlier page pauses auto-scroll until a question newer than this one is sent.
  const [pausedAtMessageId, setPausedAtMessageId] = useState<string>();
  const scrollRef = useRef<ScrollView>(null);
  const lastTurnOffset = useRef(0);
  const query = useChatMessages(limit);
  const turns = groupIntoTurns(query.data ?? []);
  const lastTurn = turns.at(-1);

  function scrollToLastTurn(): void {
    if (!lastTurn || lastTurn.firstMessage.id === pausedAtMessageId) return;
    // Targets the top of the turn, so that a long reply is shown from its first line.
    scrollRef.current?.scrollTo({ y: lastTurnOffset.current - SCREEN_EDGE, animated: false });
  }

  function handleLastTurnLayout({ nativeEvent }: LayoutChangeEvent): void {
    lastTurnOffset.current = nativeEvent.layout.y;
    scrollToLastTurn();
  }

  function loadEarlierPage(): void {
    setPausedAtMessageId(lastTurn?.firstMessage.id);
    setLimit(limit + PAGE_SIZE);
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      // `onLayout` fires when the keyboard or a growing composer resizes the viewport.
      onLayout={scrollToLastTurn}
      onContentSizeChange={scrollToLastTurn}
    >
      <Loaded query={query}>
        {(messages) => (
          <>
            {!lastTurn && <EmptyThread onSelectPrompt={onSelectPrompt} />}
            {messages.length === limit && (
              <Button label="Show earlier messages" variant="text" onPress={loadEarlierPage} />
            )}
            {turns.map((turn, index) => (
              <ChatTurnView
                key={turn.firstMessage.id}
                turn={turn}
                previousTurn={turns[index - 1]}
                nextTurn={turns[index + 1]}
                onLayout={turn === lastTurn ? handleLastTurnLayout : undefined}
              />
            ))}
            {onSelectPrompt && lastTurn && lastTurn.replies.length > 0 && (
              <FollowUpPrompts
                lastQuestion={lastTurn.firstMessage.text}
                onSelectPrompt={onSelectPrompt}
              />
            )}
          </>
        )}
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: SCREEN_EDGE },
});
