import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** True when the window, divided by the system font scale, is under `NARROW_WIDTH` points. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
