import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, SCREEN_EDGE, shadow, space, themedStyles } from '@/theme';

import { Text } from './Text';
import type { Action } from './TextLink';
import { Touchable } from './Touchable';

interface SnackbarProps {
  message: string;
  action?: Action;
  /** Points between the snackbar and the bottom safe-area inset. */
  bottomOffset: number;
}

export function Snackbar({ message, action, bottomOffset }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + bottomOffset;
  return (
    <View role="status" style={[styles.bar, { bottom }]}>
      <Text variant="control" color="onFill" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="snackAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_EDGE,
    right: SCREEN_EDGE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.snack,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, marginHorizontal: space.lg, marginVertical: 14 },
  action: { paddingHorizontal: space.lg },
}));
