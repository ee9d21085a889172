import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { radius, space, themedStyles } from '@/theme';
import type { ChatMessage } from '@/types/assistant';

const SENDER_NAMES = { user: 'You', assistant: 'Tumwell' };

export function MessageBubble({ role, text }: Pick<ChatMessage, 'role' | 'text'>): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="article"
      aria-label={`${SENDER_NAMES[role]}: ${text}`}
      style={[styles.bubble, styles[role]]}
    >
      <Text selectable color={role === 'user' ? 'onFill' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colors.fill },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.sunken,
  },
}));
