import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme';

/** The blue gradient. It is kept for a hero, a form's band and the main action. */
export function BrandFill(props: ViewProps): ReactElement {
  const { fill, fillEnd } = useTheme().colors;
  return (
    <LinearGradient
      colors={[fill, fillEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}
