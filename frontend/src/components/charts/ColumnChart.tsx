import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { ChartFrame } from './ChartFrame';
import type { ChartPoint, ChartProps } from './types';

interface ChartColumn extends ChartPoint {
  /** Drawn paler, so that the others stand out. */
  faint?: boolean;
}

const WIDEST_COLUMN = 22;
const COLUMN_SHARE = 0.66;
const FAINT_OPACITY = 0.35;
/** Zero keeps a stub, so that it differs from a gap. */
const STUB_HEIGHT = 3;

export function ColumnChart(props: Omit<ChartProps<ChartColumn>, 'min'>): ReactElement {
  return (
    <ChartFrame {...props}>
      {({ axes, slot, ink }) => {
        const barWidth = Math.min(WIDEST_COLUMN, slot * COLUMN_SHARE);
        const spacing = slot - barWidth;
        const data = props.points.map(({ value, faint }) => ({
          value: value ?? 0,
          frontColor: value === null ? 'transparent' : ink,
          // Centred here, because a browser applies the library's `initialSpacing` twice.
          barStyle: { left: spacing / 2, opacity: faint ? FAINT_OPACITY : 1 },
        }));
        return (
          <BarChart
            {...axes}
            data={data}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            barBorderRadius={barWidth / 4}
            minHeight={STUB_HEIGHT}
            disablePress
          />
        );
      }}
    </ChartFrame>
  );
}
