import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, space, themedStyles, useTheme } from '@/theme';

export type PortionStatus = 'notEaten' | 'eaten' | 'noSymptoms' | 'symptoms' | 'severeSymptom';

interface PlateDrawingProps {
  /** The filled part of the plate, from 0 to 1. */
  share: number;
  /** Undefined in a preview, before the challenge exists. */
  status?: PortionStatus;
}

const SIZE = 64;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const BADGE_SIZE = 24;
const FOOD_RADIUS = 22;
/** The sector is one dash of a stroke `FOOD_RADIUS` wide, on a circle of half that radius. */
const SECTOR_PATH_LENGTH = Math.PI * FOOD_RADIUS;

const BADGE_ICONS: Partial<Record<PortionStatus, IconName>> = {
  eaten: 'ellipsis-horizontal',
  noSymptoms: 'checkmark',
  symptoms: 'pulse',
  severeSymptom: 'alert',
};

export function PlateDrawing({ share, status }: PlateDrawingProps): ReactElement {
  const styles = useStyles();
  const { onFill, onFillTrack, onFillWell } = useTheme().colors;
  const isDimmed = status === 'notEaten';
  const badgeIcon = status && BADGE_ICONS[status];
  return (
    <View>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle
          {...CENTER}
          r={SIZE / 2 - 1}
          fill={onFillWell}
          stroke={isDimmed ? onFillTrack : onFill}
          strokeWidth={2}
        />
        <Circle {...CENTER} r={FOOD_RADIUS} fill="none" stroke={onFillTrack} />
        <Circle
          {...CENTER}
          r={FOOD_RADIUS / 2}
          fill="none"
          stroke={onFill}
          strokeOpacity={isDimmed ? 0.35 : 1}
          strokeWidth={FOOD_RADIUS}
          strokeDasharray={share < 1 ? [SECTOR_PATH_LENGTH * share, SECTOR_PATH_LENGTH] : undefined}
        />
      </Svg>
      {badgeIcon && (
        <View style={[styles.badge, status === 'severeSymptom' && styles.dangerBadge]}>
          <Icon name={badgeIcon} size={14} color={onFill} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  drawing: { transform: [{ rotate: '-90deg' }] },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.fillEnd,
  },
  dangerBadge: { backgroundColor: colors.dangerFill },
}));
