import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { useStack } from '@/hooks/useStack';
import { radius, SCREEN_EDGE, space, themedStyles } from '@/theme';

import { FramingGuide } from './FramingGuide';
import { OverlayButton } from './OverlayButton';

export interface CameraOverlayProps {
  title: string;
  hint: string;
  guideHeight: number;
  isTorchOn: boolean;
  onToggleTorch(): void;
  /** The controls at the bottom of the screen. */
  children: ReactNode;
}

export function CameraOverlay({
  title,
  hint,
  guideHeight,
  isTorchOn,
  onToggleTorch,
  children,
}: CameraOverlayProps): ReactElement {
  const styles = useStyles();
  const stack = useStack();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + space.md,
    paddingBottom: insets.bottom + space.xl,
    paddingHorizontal: SCREEN_EDGE,
  };
  return (
    <Column grow gap="lg" style={padding}>
      <StatusBar style="light" />
      <Row spread>
        <OverlayButton icon="close" label="Close the camera" onPress={stack.goBack} />
        <View style={styles.pill}>
          <Text role="heading" variant="strong" color="onFill" centered>
            {title}
          </Text>
        </View>
        <OverlayButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={onToggleTorch}
        />
      </Row>
      <Column grow gap="lg" style={styles.guideArea}>
        <FramingGuide maxHeight={guideHeight} />
        <View style={styles.pill}>
          <Text variant="control" color="onFill" centered>
            {hint}
          </Text>
        </View>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  guideArea: { justifyContent: 'center', paddingHorizontal: space.lg },
  pill: {
    alignSelf: 'center',
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
