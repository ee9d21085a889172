// UNBUILT
import type { ReactElement } from 'react';

export function FoodsScreen(): ReactElement | null {
  return null;
}
