// UNBUILT
import type { ReactElement } from 'react';

export function ChatRow(): ReactElement | null {
  return null;
}
