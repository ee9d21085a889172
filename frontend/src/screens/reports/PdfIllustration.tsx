import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A decorative thumbnail of the summary page. */
export function PdfIllustration(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Svg aria-hidden width={60} height={76} viewBox="0 0 60 76">
      <Rect x={8} y={7} width={52} height={69} rx={8} fill={tones.blue.wash} />
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={1} y={1} width={52} height={68} rx={8} fill={colors.raised} strokeWidth={1.5} />
        <Path d="M11 13h20" strokeWidth={4} />
        <Path d="M10.5 21h33" strokeWidth={2.5} opacity={0.35} />
        <Path d="m11 39 8-6 8 4 8-7 8 2" strokeWidth={2} />
        <Path d="M12 59v-4m15 4v-6m15 6v-3" strokeWidth={4} opacity={0.35} />
        <Path d="M19.5 59V48m15 11v-9" strokeWidth={4} />
      </G>
    </Svg>
  );
}
