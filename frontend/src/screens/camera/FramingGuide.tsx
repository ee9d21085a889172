import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

interface FramingGuideProps {
  maxHeight: number;
}

/** Clockwise from the top left, so that each corner is the previous one rotated by 90 degrees. */
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function FramingGuide({ maxHeight }: FramingGuideProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={{ flex: 1, maxHeight }}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
    borderColor: colors.onFill,
  },
}));
