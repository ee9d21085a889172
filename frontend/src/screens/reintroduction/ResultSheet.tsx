import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import type { Challenge } from '@/types/program';

import { OutcomeCard } from './OutcomeCard';
import { WashoutCard } from './WashoutCard';

interface ResultSheetProps {
  challenge: Challenge;
  onView(): void;
}

/** Opens when `challenge.result` is set or changes after mount, as when a symptom is saved. */
export function ResultSheet({ challenge, onView }: ResultSheetProps): ReactElement | null {
  const { result, label } = challenge;
  const [acknowledgedResult, setAcknowledgedResult] = useState(result);
  // Deleting a symptom can remove the result. Reset, so that the next result opens the sheet.
  if (acknowledgedResult && !result) setAcknowledgedResult(undefined);
  if (!result || result === acknowledgedResult) return null;

  const handleClose = (): void => setAcknowledgedResult(result);
  return (
    <Sheet
      title={acknowledgedResult ? `${label}: result changed` : `${label} challenge ended`}
      onClose={handleClose}
      footer={
        <>
          <Button label="Got it" onPress={handleClose} />
          <Button label="View the challenge" variant="text" onPress={onView} />
        </>
      }
    >
      <OutcomeCard challenge={challenge} />
      <WashoutCard challenge={challenge} />
    </Sheet>
  );
}
