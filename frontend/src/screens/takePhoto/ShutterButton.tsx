import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { BrandFill } from '@/components/base/BrandFill';
import { Touchable } from '@/components/base/Touchable';
import { Icon } from '@/components/icons/Icon';
import { radius, shadow, themedStyles, useTheme } from '@/theme';

interface ShutterButtonProps {
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ShutterButton({ busy, disabled, onPress }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const { onFill } = useTheme().colors;
  return (
    <Touchable
      aria-label="Take the photo"
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
    >
      <BrandFill style={styles.disc}>
        {busy ? (
          <ActivityIndicator aria-hidden color={onFill} />
        ) : (
          <Icon name="camera" size={28} color={onFill} />
        )}
      </BrandFill>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    alignSelf: 'center',
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
    boxShadow: shadow.floating,
  },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
