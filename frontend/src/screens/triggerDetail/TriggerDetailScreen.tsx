// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function TriggerDetailScreen(
  _props: StaticScreenProps<{ ingredientId: string }>
): ReactElement | null {
  return null;
}
