import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Field } from '@/components/base/Field';
import { Touchable } from '@/components/base/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { radius, space, themedStyles, TOUCH_TARGET, typography, useTheme } from '@/theme';
import { formatNumber } from '@/utils/format';
import { API_LIMITS } from '@tumwell/common/wire';

interface ComposerProps {
  disabled: boolean;
  hasSaveError: boolean;
  onSend(message: string): void;
}

const TOO_LONG = `Keep your question to ${formatNumber(API_LIMITS.messageLength)} characters or fewer.`;

export function Composer({ disabled, hasSaveError, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { draft, setDraft } = useStore(useRuntime().assistant.chat);
  const message = draft.trim();
  const isTooLong = message.length > API_LIMITS.messageLength;
  const saveError = hasSaveError ? SAVE_FAILED : undefined;
  return (
    <Field error={isTooLong ? TOO_LONG : saveError} hint="AI can be wrong, and is not a clinician.">
      <Row style={styles.row}>
        <TextInput
          aria-label="Your question"
          aria-disabled={disabled}
          placeholder="Ask about your week"
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          multiline
          numberOfLines={draft ? undefined : 1}
          readOnly={disabled}
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, disabled && styles.disabled]}
        />
        <Touchable
          aria-label="Send"
          disabled={disabled || message === '' || isTooLong}
          onPress={() => onSend(message)}
          style={styles.send}
        >
          <Icon name="arrow-up" color={colors.onFill} />
        </Touchable>
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.hero,
    color: colors.text,
  },
  disabled: { borderColor: colors.border, backgroundColor: colors.sunken },
  send: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.fill },
}));
