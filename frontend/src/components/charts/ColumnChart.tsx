import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { ChartFrame } from './ChartFrame';
import type { ChartPoint, ChartProps } from './types';

export interface ChartColumn extends ChartPoint {
  /** Drawn paler, so that the others stand out. */
  faint?: boolean;
}

const WIDEST_COLUMN = 26;
const COLUMN_SHARE = 0.66;
/** Zero keeps a stub, so that it differs from a gap. */
const STUB_HEIGHT = 3;

export function ColumnChart(props: Omit<ChartProps<ChartColumn>, 'min'>): ReactElement {
  const data = props.points.map(({ value, faint }) => ({
    value: value ?? 0,
    frontColor: value === null ? 'transparent' : undefined,
    barStyle: faint ? styles.faint : undefined,
  }));
  return (
    <ChartFrame {...props}>
      {({ axes, slot, ink }) => {
        const barWidth = Math.min(WIDEST_COLUMN, slot * COLUMN_SHARE);
        return (
          <BarChart
            {...axes}
            data={data}
            frontColor={ink}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={(slot - barWidth) / 2}
            barBorderRadius={barWidth / 4}
            minHeight={STUB_HEIGHT}
            disablePress
          />
        );
      }}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  faint: { opacity: 0.35 },
});
