import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BrandFill } from '@/components/base/BrandFill';
import { MARK } from '@/config/mark';
import { shadow, useTheme } from '@/theme';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BrandFill style={{ width: size, borderRadius: size * 0.28, boxShadow: shadow.glow }}>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Path
          d={MARK.path}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </BrandFill>
  );
}
