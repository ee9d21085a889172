import { type Content, type Html, html } from '../html';
import type { Scale } from './scale';

/** One value for each band. Null is a gap. */
export type Series = (number | null)[];

export interface Bubble {
  index: number;
  value: number;
  count: number;
}

/** The approximate width of a plot on A4, which limits the size of marks in narrow bands. */
const PLOT_WIDTH_PX = 600;
const MAX_COLUMN_WIDTH_PX = 18;
const MAX_COLUMN_WIDTH_BANDS = 0.7;
const MAX_POINT_RADIUS_PX = 3;
const MAX_BUBBLE_RADIUS_PX = 4;
const MIN_BUBBLE_RADIUS_PX = 1;

function renderCircle(scale: Scale, index: number, value: number, radiusPx: number): Html {
  const [x, y] = [scale.getX(index), scale.getY(value)];
  return html`<circle cx="${x}" cy="${y}" r="${radiusPx.toFixed(1)}" />`;
}

export function renderLine(series: Series, scale: Scale): Content {
  const radiusPx = Math.min(MAX_POINT_RADIUS_PX, PLOT_WIDTH_PX / scale.bandCount / 4);
  return series.map((value, index) => {
    if (value === null) return null;
    const point = renderCircle(scale, index, value, radiusPx);
    const previousValue = series[index - 1] ?? null;
    if (previousValue === null) return point;
    const [x1, y1] = [scale.getX(index - 1), scale.getY(previousValue)];
    const [x2, y2] = [scale.getX(index), scale.getY(value)];
    return [html`<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" />`, point];
  });
}

export function renderColumns(series: Series, scale: Scale): Content {
  const bandWidthPx = PLOT_WIDTH_PX / scale.bandCount;
  const widthBands = Math.min(MAX_COLUMN_WIDTH_BANDS, MAX_COLUMN_WIDTH_PX / bandWidthPx);
  const width = scale.getWidth(widthBands);
  return series.map((value, index) => {
    if (value === null) return null;
    const [x, y] = [scale.getX(index - widthBands / 2), scale.getY(value)];
    if (value === 0) {
      const x2 = scale.getX(index + widthBands / 2);
      // A line on the axis distinguishes 0 from a gap.
      return html`<line x1="${x}" y1="${y}" x2="${x2}" y2="${y}" />`;
    }
    return html`<rect x="${x}" y="${y}" width="${width}" height="${scale.getHeight(value)}" />`;
  });
}

/** The area of each bubble is proportional to its `count`. */
export function renderBubbles(bubbles: Bubble[], scale: Scale): Content {
  const maxCount = Math.max(2, ...bubbles.map((bubble) => bubble.count));
  const maxRadiusPx = Math.min(MAX_BUBBLE_RADIUS_PX, PLOT_WIDTH_PX / scale.bandCount / 2);
  return bubbles.map(({ index, value, count }) => {
    const radiusPx = Math.max(MIN_BUBBLE_RADIUS_PX, maxRadiusPx * Math.sqrt(count / maxCount));
    return renderCircle(scale, index, value, radiusPx);
  });
}
