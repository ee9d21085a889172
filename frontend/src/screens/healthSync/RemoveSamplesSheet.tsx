import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/base/ConfirmSheet';
import { useRuntime } from '@/hooks/useRuntime';

export function RemoveSamplesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { health, ports, snacks } = useRuntime();

  async function handleConfirm(): Promise<void> {
    onClose();
    try {
      await health.getState().removeSamples();
      snacks.getState().show({ message: 'Health data removed from Tumwell' });
    } catch {
      snacks.getState().show({ message: 'The health data could not be removed. Try again.' });
    }
  }

  return (
    <ConfirmSheet
      title="Remove the copied data?"
      message={`Health sync is off. Tumwell still has its own copy of what it read, and uses it for your Body insights. Removing it changes nothing in ${ports.health.name}.`}
      confirmLabel="Remove from Tumwell"
      cancelLabel="Keep it"
      destructive
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
