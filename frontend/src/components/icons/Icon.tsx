import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'toilet-outline';

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the text or control beside an icon carries its meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors.secondary;
  if (name !== 'toilet-outline')
    return <Ionicons aria-hidden name={name} size={size} color={ink} />;

  // Ionicons has no toilet, so this one is drawn to match its line.
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M5.5 11V3h6v8M4 11h16c0 3.2-2 5.3-5 6.1l.6 3.9H8.4l.6-3.9C6 16.3 4 14.2 4 11Z"
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
