import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/ConfirmSheet';
import { WASHOUT_DAYS } from '@/rules/reintroduction/challenge';
import type { Challenge } from '@/types/program';

import { useChallengeActions } from './useChallengeActions';

export function AbandonButton({ challenge }: { challenge: Challenge }): ReactElement {
  const { abandonChallenge } = useChallengeActions();
  const [isConfirming, setConfirming] = useState(false);

  function handleAbandon(): void {
    setConfirming(false);
    abandonChallenge(challenge);
  }

  if (challenge.state === 'planned') {
    return <Button variant="text" label="Choose another food" onPress={handleAbandon} />;
  }
  return (
    <>
      <Button
        variant="dangerText"
        label="Abandon this challenge"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title="Abandon this challenge?"
          message={`It will have no result, and its entries stay in your diary. A ${WASHOUT_DAYS}-day washout follows your last portion.`}
          confirmLabel="Abandon"
          cancelLabel="Keep going"
          onConfirm={handleAbandon}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
