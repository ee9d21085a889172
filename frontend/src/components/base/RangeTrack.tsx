import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles, type Tone, useTheme } from '@/theme';
import { toPercent } from '@/utils/percent';

/** `start`, `end` and `marker` are fractions of the track, clamped to 0..1. */
interface RangeTrackProps {
  start: number;
  end: number;
  marker: number;
  tone: Tone;
}

const MARKER_SIZE = 22;
/** The horizontal distance from each end of the track to the fractions 0 and 1. */
export const TRACK_INSET = MARKER_SIZE / 2;

export function RangeTrack({ start, end, marker, tone }: RangeTrackProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].ink;
  const bandPosition = { left: toPercent(start), right: toPercent(1 - end) };
  return (
    <View style={styles.track}>
      <View style={styles.scale}>
        <View style={[styles.band, bandPosition, { backgroundColor }]} />
        <View style={[styles.marker, { left: toPercent(marker), backgroundColor }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    paddingHorizontal: TRACK_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  scale: { height: 12, justifyContent: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill, opacity: 0.4 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.raised,
    borderRadius: radius.pill,
  },
}));
