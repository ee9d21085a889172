// UNBUILT
import type { ReactElement } from 'react';

export function MealPhoto(_props: {
  photoUri?: string;
  inflammatoryScore?: number;
  onRemove(): void;
}): ReactElement | null {
  return null;
}
