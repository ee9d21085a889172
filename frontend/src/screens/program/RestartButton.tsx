import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/ConfirmSheet';
import { useProgramActions } from '@/hooks/useProgram';

export function RestartButton(): ReactElement {
  const { startProgram } = useProgramActions();
  const [isConfirming, setConfirming] = useState(false);

  function handleConfirm(): void {
    setConfirming(false);
    startProgram();
  }

  return (
    <>
      <Button
        variant="tinted"
        label="Start another six weeks"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start again from day 1?"
          message="A new timeline takes the place of this summary. Your diary, triggers and challenges stay."
          confirmLabel="Start again"
          onConfirm={handleConfirm}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
