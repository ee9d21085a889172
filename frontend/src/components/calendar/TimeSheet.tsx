import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { clockTime, parseClockTime } from '@/rules/clockTime';

import { TimePicker } from './TimePicker';

interface TimeSheetProps {
  title: string;
  /** `HH:mm`, as `onPick` also gets. */
  time: string;
  onPick(time: string): void;
  onClose(): void;
  /** Further actions, under Done. */
  children?: ReactNode;
}

export function TimeSheet({
  title,
  time,
  onPick,
  onClose,
  children,
}: TimeSheetProps): ReactElement {
  const [text, setText] = useState(time);

  function confirm(): void {
    const minutes = parseClockTime(text);
    if (minutes === null) return;
    onPick(clockTime(minutes));
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={confirm} />
          {children}
        </>
      }
    >
      <TimePicker text={text} onChangeText={setText} />
    </Sheet>
  );
}
