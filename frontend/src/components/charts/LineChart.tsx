import type { ReactElement } from 'react';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { space } from '@/theme';

import { ChartFrame } from './ChartFrame';
import type { ChartProps } from './types';

const LARGEST_DOT = 4;
const SMALLEST_DOT = 1.5;

/** The line breaks at a gap. Every value has a dot, so that one between two gaps still shows. */
export function LineChart(props: ChartProps): ReactElement {
  const { points, min = 0 } = props;
  const data = points.map(({ value }) => ({ value: value === null ? undefined : value - min }));
  return (
    <ChartFrame {...props}>
      {({ axes, slot, ink }) => {
        const dot = Math.max(SMALLEST_DOT, Math.min(LARGEST_DOT, slot / 3));
        return (
          <GiftedLineChart
            {...axes}
            data={data}
            spacing={slot}
            initialSpacing={slot / 2}
            interpolateMissingValues={false}
            color={ink}
            thickness={Math.min(2, dot)}
            dataPointsColor={ink}
            dataPointsRadius={dot}
            overflowBottom={space.lg}
          />
        );
      }}
    </ChartFrame>
  );
}
