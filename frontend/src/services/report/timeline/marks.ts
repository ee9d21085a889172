import { toOneDecimal } from '@/rules/amounts';

import { type Content, type Html, html } from '../html';

/** Maps chart data to SVG coordinates. */
export interface Scale {
  /** Returns the centre of the band at `index`. */
  getX(index: number): number;
  getY(value: number): number;
  bandWidth: number;
}

/** One value for each band. Null is a gap. */
export type Series = (number | null)[];

export interface Bubble {
  index: number;
  value: number;
  count: number;
}

const MAX_COLUMN_WIDTH = 18;
const COLUMN_WIDTH_RATIO = 0.7;
/** Distinguishes a value of 0 from a gap. */
const MIN_COLUMN_HEIGHT = 1.5;
const MAX_POINT_RADIUS = 3;
const MAX_BUBBLE_RADIUS = 4;
const MIN_BUBBLE_RADIUS = 1;

function renderCircle(scale: Scale, index: number, value: number, radius: number): Html {
  const [x, y] = [scale.getX(index), scale.getY(value)];
  return html`<circle cx="${x}" cy="${y}" r="${toOneDecimal(radius)}" />`;
}

export function renderLine(series: Series, scale: Scale): Content {
  const radius = Math.min(MAX_POINT_RADIUS, scale.bandWidth / 4);
  const commands: string[] = [];
  const points: Html[] = [];
  for (const [index, value] of series.entries()) {
    if (value === null) continue;
    const isSegmentStart = index === 0 || series[index - 1] === null;
    commands.push(`${isSegmentStart ? 'M' : 'L'}${scale.getX(index)} ${scale.getY(value)}`);
    points.push(renderCircle(scale, index, value, radius));
  }
  return [html`<path d="${commands}" />`, points];
}

export function renderColumns(series: Series, { getX, getY, bandWidth }: Scale): Content {
  const width = Math.min(MAX_COLUMN_WIDTH, bandWidth * COLUMN_WIDTH_RATIO);
  return series.map((value, index) => {
    if (value === null) return null;
    const height = Math.max(MIN_COLUMN_HEIGHT, getY(0) - getY(value));
    const [x, y] = [getX(index) - width / 2, getY(0) - height];
    return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" />`;
  });
}

/** The area of each bubble is proportional to its `count`. */
export function renderBubbles(bubbles: Bubble[], scale: Scale): Content {
  const maxCount = Math.max(2, ...bubbles.map((bubble) => bubble.count));
  const maxRadius = Math.min(MAX_BUBBLE_RADIUS, scale.bandWidth / 2);
  return bubbles.map(({ index, value, count }) => {
    const radius = Math.max(MIN_BUBBLE_RADIUS, maxRadius * Math.sqrt(count / maxCount));
    return renderCircle(scale, index, value, radius);
  });
}
