import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/base/Button';
import { useStack } from '@/hooks/useStack';

import { FailurePage } from './FailurePage';

function CrashPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const stack = useStack();
  return (
    <FailurePage
      title="This screen ran into a problem"
      message="Everything that you saved is still in your diary."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
      {stack.canGoBack() && <Button label="Go back" variant="text" onPress={stack.goBack} />}
    </FailurePage>
  );
}

/** A navigator's `screenLayout`, which keeps a crash inside the screen where it happened. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>;
}
