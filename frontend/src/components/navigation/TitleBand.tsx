import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandFill } from '@/components/base/BrandFill';
import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { radius, SCREEN_EDGE, space, themedStyles, TOUCH_TARGET } from '@/theme';

export interface TitleBandProps {
  title: string;
  /** A form is cancelled, and any other page is gone back from. */
  leave?: 'back' | 'cancel';
  /** An `IconButton` of the `onFill` variant. */
  action?: ReactNode;
}

const CANCEL_WIDTH = 76;

export function TitleBand({ title, leave = 'back', action }: TitleBandProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  // Equal side widths centre the title; on a narrow screen the title needs that width instead.
  const actionWidth = leave === 'cancel' && !isNarrow ? CANCEL_WIDTH : TOUCH_TARGET;
  return (
    <BrandFill style={[styles.band, { paddingTop: top + space.md }]}>
      {isFocused && <StatusBar style="light" />}
      {leave === 'cancel' ? (
        <Touchable onPress={navigation.goBack} style={styles.cancel}>
          <Text variant="label" color="onFill" centered>
            Cancel
          </Text>
        </Touchable>
      ) : (
        <IconButton icon="chevron-back" variant="onFill" label="Back" onPress={navigation.goBack} />
      )}
      <Text
        role="heading"
        variant="section"
        color="onFill"
        centered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.action, { minWidth: actionWidth }]}>{action}</View>
    </BrandFill>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: SCREEN_EDGE,
    paddingBottom: space.md,
  },
  cancel: {
    minWidth: CANCEL_WIDTH,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onFillWell,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end' },
}));
