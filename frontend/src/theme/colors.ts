export interface Palette {
  page: string;
  surface: string;
  /** Cards and sheets, which sit above the page. */
  raised: string;
  /** Tracks and wells, which sit below it. */
  sunken: string;
  border: string;
  /** The outline of a control, at 3:1 against the page. */
  outline: string;
  text: string;
  secondary: string;
  accent: string;
  accentTint: string;
  danger: string;
  /** Solid fills under `onFill` text, the same in both schemes. */
  fill: string;
  fillEnd: string;
  dangerFill: string;
  onFill: string;
  onFillTrack: string;
  onFillWell: string;
  /** Background of `onFill` controls that are drawn over a photo or the camera preview. */
  imageOverlay: string;
  flame: string;
  scrim: string;
  snack: string;
  snackAction: string;
}

const fills = {
  fill: '#2563EB',
  fillEnd: '#1D4ED8',
  dangerFill: '#B91C1C',
  onFill: '#FFFFFF',
  onFillTrack: 'rgba(255, 255, 255, 0.22)',
  onFillWell: 'rgba(0, 0, 0, 0.18)',
  imageOverlay: 'rgba(0, 0, 0, 0.6)',
  flame: '#FCD34D',
  snackAction: '#93C5FD',
};

export const lightPalette: Palette = {
  ...fills,
  page: '#FFFFFF',
  surface: '#FAFAFA',
  raised: '#FFFFFF',
  sunken: '#F1F1F3',
  border: '#E4E4E7',
  outline: '#85858F',
  text: '#18181B',
  secondary: '#52525B',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  danger: '#B91C1C',
  scrim: 'rgba(24, 24, 27, 0.45)',
  snack: '#18181B',
};

export const darkPalette: Palette = {
  ...fills,
  page: '#121212',
  surface: '#1E1E1E',
  raised: '#1A1A1A',
  sunken: '#2D2D2D',
  border: '#2D2D2D',
  outline: '#737373',
  text: '#FFFFFF',
  secondary: '#B3B3B3',
  accent: '#60A5FA',
  accentTint: '#17233B',
  danger: '#F87171',
  scrim: 'rgba(0, 0, 0, 0.7)',
  snack: '#3A3A3F',
};
