import type { ReactElement, Ref } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { space, themedStyles, TOUCH_TARGET, typography, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is measured, as in "Amount of water" and "More water". */
  subject: string;
  unit: string;
  /** The amount as typed, which may not be a number yet. */
  text: string;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
  size?: 'small' | 'large';
  inputRef?: Ref<TextInput>;
}

const FONT_SIZE = { small: 16, large: 40 };
const DIGIT_WIDTH_EM = 0.68;

export function Stepper({
  subject,
  unit,
  text,
  onChangeText,
  onStep,
  size = 'small',
  inputRef,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fontSize = FONT_SIZE[size];
  const width = Math.min(text.length, 6) * fontSize * fontScale * DIGIT_WIDTH_EM;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        label={`Less ${subject}`}
        onPress={() => onStep(-1)}
      />
      <View style={styles.amount}>
        <TextInput
          aria-label={`Amount of ${subject} in ${unit}`}
          ref={inputRef}
          value={text}
          onChangeText={onChangeText}
          inputMode="decimal"
          returnKeyType="done"
          keyboardAppearance={scheme}
          selectTextOnFocus
          style={[styles.input, { fontSize, width }]}
        />
        <Text variant={size === 'large' ? 'section' : 'control'} color="secondary">
          {unit}
        </Text>
      </View>
      <IconButton icon="add" variant="tinted" label={`More ${subject}`} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  amount: {
    flexDirection: 'row',
    alignItems: 'baseline',
    flexShrink: 1,
    gap: space.xs,
    paddingRight: space.md,
  },
  input: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'right',
    fontFamily: typography.strong.fontFamily,
    color: colors.text,
  },
}));
