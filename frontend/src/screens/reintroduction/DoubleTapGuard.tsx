import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Column } from '@/components/layout/Flex';

const DOUBLE_TAP_MS = 300;

/**
 * Ignores touches on `children` for `DOUBLE_TAP_MS` after mounting. Consecutive steps render their
 * buttons at the same position, so a double tap would otherwise complete two steps.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" style={{ pointerEvents: isEnabled ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
