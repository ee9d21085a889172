// UNBUILT
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function ReintroductionScreen(
  _props: StaticScreenProps<{ ingredientId: string } | undefined>
): ReactElement | null {
  return null;
}
