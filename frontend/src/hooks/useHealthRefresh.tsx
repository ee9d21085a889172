// UNBUILT
import type { ScrollViewProps } from 'react-native';

export function useHealthRefresh(): ScrollViewProps['refreshControl'] {
  return undefined;
}
