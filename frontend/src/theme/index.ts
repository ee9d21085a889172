export { radius } from './borders';
export { shadow } from './shadows';
export { SCREEN_EDGE, space, TOUCH_TARGET } from './spacing';
export { type Theme, ThemeContext, themedStyles, THEMES, useTheme } from './ThemeContext';
export type { Tone } from './tones';
export { FONTS, type TextVariant, typography } from './typography';
