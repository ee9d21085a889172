import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { TextField } from '@/components/base/TextField';
import { barcodeSchema } from '@tumwell/common/wire';

interface BarcodeEntrySheetProps {
  onSubmit(code: string): void;
  onClose(): void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const parsed = barcodeSchema.safeParse(text);

  function handleSubmit(): void {
    setSubmitted(true);
    if (parsed.success) onSubmit(parsed.data);
  }

  return (
    <Sheet
      title="Type the digits"
      onClose={onClose}
      footer={<Button label="Look up" onPress={handleSubmit} />}
    >
      <TextField
        label="Barcode number"
        hint="It is printed under the bars."
        icon="barcode-outline"
        inputMode="numeric"
        autoFocus
        value={text}
        error={isSubmitted ? parsed.error?.issues[0]?.message : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}
