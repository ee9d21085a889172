import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { NewerDatabaseError } from '@/services/database/migrate';

import { FailurePage } from './FailurePage';

interface StartupFailureProps {
  error: unknown;
  onRetry(): void;
}

const NEEDS_UPDATE = {
  title: 'Please update Tumwell',
  message:
    'Your diary was saved by a newer version of Tumwell. It is untouched, and will open once you update the app.',
};

const COULD_NOT_OPEN = {
  title: 'Your diary could not be opened',
  message: 'Nothing has been lost. Check that your phone has some free space, then try again.',
};

export function StartupFailure({ error, onRetry }: StartupFailureProps): ReactElement {
  return (
    <FailurePage {...(error instanceof NewerDatabaseError ? NEEDS_UPDATE : COULD_NOT_OPEN)}>
      <Button label="Retry" onPress={onRetry} />
    </FailurePage>
  );
}
