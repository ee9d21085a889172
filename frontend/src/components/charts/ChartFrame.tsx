import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { space, typography, useTheme } from '@/theme';
import { axisTop } from '@/utils/axis';
import { formatNumber } from '@/utils/format';

import { AxisLabels } from './AxisLabels';
import type { ChartProps } from './types';

type Axes = Omit<BarChartPropsType & LineChartPropsType, 'data'>;

interface ChartFrameProps extends ChartProps {
  /** Draws the marks. Each point has a slot of this width, and sits in the middle of it. */
  children(axes: Axes, slot: number): ReactNode;
}

const Y_LABELS_WIDTH = 42;
/** Room above and below the plot, for half a label or half a dot. */
const OVERHANG = space.md;

/** The axes of every chart. Two charts with as many points line up exactly, one above the other. */
export function ChartFrame({
  points,
  summary,
  height = 96,
  min = 0,
  max,
  formatValue = formatNumber,
  hidesLabels = false,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const gutter = Y_LABELS_WIDTH * useWindowDimensions().fontScale;
  const width = frameWidth - gutter;
  const values = points.map((point) => point.value);
  const top = max ?? axisTop(values, min);

  const axes: Axes = {
    width,
    height,
    disableScroll: true,
    endSpacing: 0,
    noOfSections: 2,
    maxValue: top - min,
    yAxisLabelTexts: [min, (min + top) / 2, top].map((value) => formatValue(value)),
    yAxisLabelWidth: gutter,
    yAxisLabelContainerStyle: styles.yLabel,
    yAxisTextStyle: [typography.tiny, { color: colors.secondary }],
    yAxisExtraHeight: OVERHANG,
    yAxisThickness: 0,
    xAxisColor: colors.border,
    rulesColor: colors.border,
    rulesType: 'solid',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { height: height + 2 * OVERHANG }]}>
        {width > 0 && points.length > 0 && children(axes, width / points.length)}
      </View>
      {!hidesLabels && <AxisLabels labels={points.map((point) => point.label)} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  yLabel: { alignItems: 'flex-start' },
});
