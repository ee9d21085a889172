import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ICON_PATHS } from './iconPaths';

type CustomIconName = keyof typeof ICON_PATHS;
export type IconName = ComponentProps<typeof Ionicons>['name'] | CustomIconName;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in ICON_PATHS;
}

/** Decoration only: the text or control beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? colors.secondary;
  if (!isCustomIcon(name)) {
    return <Ionicons aria-hidden name={name} size={size} color={strokeColor} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={strokeColor}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
