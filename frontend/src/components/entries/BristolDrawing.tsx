import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';
import type { BristolType } from '@/types/entries';

interface BristolDrawingProps {
  bristol: BristolType;
}

type Blob = [cx: number, cy: number, rx: number, ry: number];

const SHAPES: Record<BristolType, { body?: string; lines?: string; blobs?: Blob[] }> = {
  1: {
    blobs: [
      [15, 27, 4.5, 4.2],
      [26, 16, 4.8, 4.4],
      [35, 29, 5, 4.6],
      [46, 17, 4.4, 4.2],
      [56, 27, 4.6, 4.3],
    ],
  },
  2: {
    body: 'M15 16a6 6 0 0 1 10-1 7 7 0 0 1 11 0 7 7 0 0 1 11 0 6 6 0 0 1 10 1 6 6 0 0 1 0 12 6 6 0 0 1-10 1 7 7 0 0 1-11 0 7 7 0 0 1-11 0 6 6 0 0 1-10-1 6 6 0 0 1 0-12Z',
    lines: 'M25 15q2 4-1 7M36 29q-2-4 1-7M47 15q2 4-1 7M25 29q2-2 2-4M47 29q2-2 2-4M36 15q-2 2-2 4',
  },
  3: {
    body: 'M17 14.5h38a7.5 7.5 0 0 1 0 15H17a7.5 7.5 0 0 1 0-15Z',
    lines: 'M21 15l2 4-2 3M31 29l-2-4 2-3M41 15l2 4-2 4M52 29l-2-4 2-3',
  },
  4: {
    body: 'M12 20c9-8 17-6 25-3s13 3 19-1a5 5 0 0 1 6 8c-9 8-19 7-28 3s-11-2-16 1a5 5 0 0 1-6-8Z',
  },
  5: {
    blobs: [
      [18, 26, 9, 6],
      [36, 17, 9.5, 6],
      [54, 27, 9, 6],
    ],
  },
  6: {
    body: 'M14 26l-2-4 5-1 1-5 5 1 4-5 4 3 5-2 3 4 6-2 1 5 6 1-2 4 3 3-6 1-2 4-6-2-5 3-4-3-6 2-2-4-7 1Z',
    lines: 'M24 22l2 1M33 20l2-1M39 25l2 1M30 27l2-1',
    blobs: [
      [59, 19, 2.4, 1.8],
      [60, 30, 3, 2],
    ],
  },
  7: {
    body: 'M10 27c0-5 10-4 16-6s13-1 19 0 17 1 17 6-11 4-17 6-12 1-19 0-16-1-16-6ZM36 7c2 3 3.5 4.5 3.5 6.5a3.5 3.5 0 0 1-7 0c0-2 1.5-3.5 3.5-6.5Z',
    lines: 'M26 27q10 3 20 0',
  },
};

export function BristolDrawing({ bristol }: BristolDrawingProps): ReactElement {
  const { ink, wash } = useTheme().tones.amber;
  const { body, lines, blobs = [] } = SHAPES[bristol];
  return (
    <Svg aria-hidden width={72} height={44} viewBox="0 0 72 44">
      <Rect width={72} height={44} rx={12} fill={wash} />
      <G
        fill={ink}
        fillOpacity={0.3}
        stroke={ink}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {body && <Path d={body} />}
        {lines && <Path d={lines} fill="none" />}
        {blobs.map(([cx, cy, rx, ry]) => (
          <Ellipse key={cx} cx={cx} cy={cy} rx={rx} ry={ry} />
        ))}
      </G>
    </Svg>
  );
}
