import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

export type DrawnScale = 'mood' | 'stress';

interface ScaleDrawingProps {
  scale: DrawnScale;
  /** From 1 to 5. */
  level: number;
  color: string;
}

// Both path arrays are indexed by `level - 1`.
const MOUTH_PATHS = [
  'M11 26 Q18 17 25 26',
  'M12 25 Q18 20.5 24 25',
  'M12.5 23.5 H23.5',
  'M12 22 Q18 27 24 22',
  'M11 21 H25 Q24 28 18 28 Q12 28 11 21 Z',
];
const WAVE_PATHS = [
  'M3 18 H33',
  'M3 18 q7.5 -6 15 0 t15 0',
  'M3 18 q5 -12 10 0 t10 0 t10 0',
  'M3 18 q3 -19 6 0 t6 0 t6 0 t6 0 t6 0',
  'M3 18 L6 6 L10 30 L14 4 L18 32 L22 4 L26 30 L30 6 L33 18',
];

export function ScaleDrawing({ scale, level, color }: ScaleDrawingProps): ReactElement {
  return (
    <Svg width={36} height={36} viewBox="0 0 36 36" aria-hidden>
      <G fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
        {scale === 'stress' && <Path d={WAVE_PATHS[level - 1]} />}
        {scale === 'mood' && (
          <>
            <Circle cx={18} cy={18} r={16} />
            <Path d="M13 13 v2 M23 13 v2" strokeWidth={2.6} />
            <Path d={MOUTH_PATHS[level - 1]} />
          </>
        )}
      </G>
    </Svg>
  );
}
