import type { Tone } from '@/theme';

export interface ChartPoint {
  /** Its place on the x axis. Labels are thinned out when they do not all fit. */
  label: string;
  /** Null leaves a gap, which looks different from zero. */
  value: number | null;
}

export interface ChartProps<Point extends ChartPoint = ChartPoint> {
  points: Point[];
  /** What the chart shows, in a sentence, for a screen reader. */
  summary: string;
  /** `onFill` is for a chart on the blue gradient. */
  tone?: Tone | 'onFill';
  height?: number;
  /** The ends of the y axis. By default it runs from 0 to a round number above the values. */
  min?: number;
  max?: number;
  /** Writes a y label, in about five characters. */
  formatValue?(value: number): string;
  /** For a chart that sits above another with the same points. */
  hidesLabels?: boolean;
}
