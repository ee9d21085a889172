import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_TARGET } from '@/theme';
import { feelTap } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: big enough for a thumb, and it dips and ticks when pressed. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactElement {
  const holdsStill = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => {
        feelTap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !holdsStill && styles.dipped,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75 },
  dipped: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
