import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/base/Text';
import { useTheme } from '@/theme';

interface ScoreRingProps {
  score: number | null;
  caption: string;
  size: number;
}

const STROKE = 12;
const FILL_MS = 900;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score, caption, size }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;

  const filled = useSharedValue(0);
  useEffect(() => {
    // Reanimated skips the animation by itself when the user asks for reduced motion.
    filled.set(
      withTiming((score ?? 0) / 100, { duration: FILL_MS, easing: Easing.out(Easing.cubic) })
    );
  }, [filled, score]);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filled.get()),
    strokeOpacity: filled.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No wellness score yet' : `Wellness score ${score} of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...ring} fill="none" stroke={colors.onFillTrack} />
        <AnimatedCircle
          {...ring}
          fill="none"
          stroke={colors.onFill}
          strokeLinecap="round"
          strokeDasharray={length}
          animatedProps={arc}
        />
      </Svg>
      <Text variant="display" color="onFill" maxFontSizeMultiplier={1}>
        {score ?? '—'}
      </Text>
      <Text variant="tiny" color="onFill" maxFontSizeMultiplier={1}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
  drawing: { position: 'absolute', top: 0, transform: [{ rotate: '-90deg' }] },
});
