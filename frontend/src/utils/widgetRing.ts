import { lightPalette } from '@/theme/colors';
import type { WidgetFace } from '@/types/widget';

const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;

/** The score in its ring as SVG text, the one kind of drawing that Android's widget takes. */
export function widgetRing({ score, scoreShare }: WidgetFace): string {
  const { onFill, onFillTrack } = lightPalette;
  const circle = `circle cx="50" cy="50" r="${RADIUS}" fill="none" stroke-width="10"`;
  const arc = `<${circle} stroke="${onFill}" stroke-linecap="round"
    stroke-dasharray="${scoreShare * LENGTH} ${LENGTH}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <${circle} stroke="${onFillTrack}"/>${scoreShare > 0 ? arc : ''}
    <text x="50" y="62" text-anchor="middle" font-family="sans-serif" font-size="34"
      font-weight="bold" fill="${onFill}">${score}</text>
  </svg>`;
}
