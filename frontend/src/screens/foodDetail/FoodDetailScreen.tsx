// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function FoodDetailScreen(
  _props: StaticScreenProps<{ foodId: string }>
): ReactElement | null {
  return null;
}
