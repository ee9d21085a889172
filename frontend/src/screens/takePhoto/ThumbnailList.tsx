import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/base/Touchable';
import { Rail } from '@/components/layout/Rail';
import { radius, themedStyles } from '@/theme';

interface ThumbnailListProps {
  uris: string[];
  onSelect(uri: string): void;
}

export function ThumbnailList({ uris, onSelect }: ThumbnailListProps): ReactElement {
  const styles = useStyles();
  return (
    <Rail>
      {uris.map((uri, index) => (
        <Touchable key={uri} aria-label={`Recent photo ${index + 1}`} onPress={() => onSelect(uri)}>
          <Image accessibilityLabel="" source={uri} cachePolicy="memory" style={styles.thumbnail} />
        </Touchable>
      ))}
    </Rail>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  thumbnail: {
    width: 60,
    height: 60,
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.control,
    backgroundColor: colors.imageOverlay,
  },
}));
