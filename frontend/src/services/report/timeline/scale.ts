/**
 * Maps chart data to SVG percentages, so that a chart stretches to the free height of the page
 * without distorting its text or circles.
 */
export interface Scale {
  bandCount: number;
  /** An integer `index` maps to the centre of its band. */
  getX(index: number): string;
  getY(value: number): string;
  getWidth(bands: number): string;
  getHeight(value: number): string;
}

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(2)}%`;
}

export function createScale(bandCount: number, min: number = 0, max: number = 1): Scale {
  return {
    bandCount,
    getX: (index) => formatPercent((index + 0.5) / bandCount),
    getY: (value) => formatPercent((max - value) / (max - min)),
    getWidth: (bands) => formatPercent(bands / bandCount),
    getHeight: (value) => formatPercent((value - min) / (max - min)),
  };
}
