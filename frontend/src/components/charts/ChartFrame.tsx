import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { space, typography, useTheme } from '@/theme';
import { axisTop } from '@/utils/axis';
import { formatNumber } from '@/utils/format';

import { AxisLabels } from './AxisLabels';
import type { ChartProps } from './types';

type Axes = Omit<BarChartPropsType & LineChartPropsType, 'data'>;

interface Plot {
  axes: Axes;
  /** Each point has a slot of this width, and sits in the middle of it. */
  slot: number;
  ink: string;
}

interface ChartFrameProps extends ChartProps {
  children(plot: Plot): ReactNode;
}

const Y_LABELS_WIDTH = 42;
/** Room above and below the plot, for half a label or half a dot. */
const OVERHANG = space.md;

/** The axes of every chart. Two charts with as many points line up exactly, one above the other. */
export function ChartFrame({
  points,
  summary,
  tone = 'blue',
  height = 96,
  min = 0,
  max,
  formatValue = formatNumber,
  hidesLabels = false,
  children,
}: ChartFrameProps): ReactElement {
  const { colors, tones } = useTheme();
  const { ink, rules, text } =
    tone === 'onFill'
      ? ({ ink: colors.onFill, rules: colors.onFillTrack, text: 'onFill' } as const)
      : ({ ink: tones[tone].ink, rules: colors.border, text: 'secondary' } as const);
  const [frameWidth, setFrameWidth] = useState(0);
  const gutter = Y_LABELS_WIDTH * useWindowDimensions().fontScale;
  const width = frameWidth - gutter;
  const values = points.map((point) => point.value);
  const labels = points.map((point) => point.label);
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
    yAxisTextStyle: [typography.tiny, { color: colors[text] }],
    yAxisExtraHeight: OVERHANG,
    yAxisThickness: 0,
    xAxisColor: rules,
    rulesColor: rules,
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
        {width > 0 && points.length > 0 && children({ axes, ink, slot: width / points.length })}
      </View>
      {!hidesLabels && <AxisLabels labels={labels} width={width} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  yLabel: { justifyContent: 'flex-start' },
});
