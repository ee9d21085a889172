import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, space, themedStyles, useTheme } from '@/theme';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  /** When false, `label` is exposed to screen readers only. */
  isLabelVisible?: boolean;
  onPress(): void;
}

/** A button that stays legible over the camera preview. */
export function OverlayButton({
  icon,
  label,
  isLabelVisible = false,
  onPress,
}: OverlayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isLabelVisible && styles.labelled]}
    >
      <Icon name={icon} color={colors.onFill} />
      {isLabelVisible && (
        <Text variant="strong" color="onFill">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    minWidth: 48,
    minHeight: 48,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
  labelled: { paddingHorizontal: space.xl },
}));
