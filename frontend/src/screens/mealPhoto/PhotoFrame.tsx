import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { radius, space, themedStyles } from '@/theme';

interface PhotoFrameProps {
  /** Null when the file is missing, for example after a restore on another device. */
  source?: string | null;
  /** Rendered over the top right corner. */
  children?: ReactNode;
}

export function PhotoFrame({ source, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, source === null ? styles.empty : styles.filled]}>
      {source === null ? (
        <>
          <Icon name="image-outline" />
          <Text variant="caption" color="secondary">
            The photo is not on this phone
          </Text>
        </>
      ) : (
        <Image
          accessibilityLabel="Photo of the meal"
          source={source}
          // A copy in the disk cache would outlive the photo's deletion.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children && <View style={styles.corner}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { borderRadius: radius.hero, overflow: 'hidden', backgroundColor: colors.sunken },
  filled: { aspectRatio: 16 / 9 },
  empty: { alignItems: 'center', gap: space.xs, padding: space.xl },
  corner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
  },
}));
