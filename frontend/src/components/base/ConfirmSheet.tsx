import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const variant = destructive ? 'danger' : 'primary';
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
