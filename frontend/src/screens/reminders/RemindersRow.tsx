import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/base/ListRow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { REMINDER_KINDS } from '@/types/settings';

import { REMINDERS_EMBLEM } from './kinds';

export function RemindersRow(): ReactElement {
  const stack = useStack();
  const count = useSettings().reminders.length;
  const permission = useStore(useRuntime().reminders, (state) => state.permission ?? 'granted');
  const whileOn =
    permission === 'granted'
      ? `${count} of ${REMINDER_KINDS.length} on`
      : 'Notifications are not allowed';
  return (
    <ListRow
      emblem={REMINDERS_EMBLEM}
      title="Reminders"
      subtitle={count > 0 ? whileOn : 'Off'}
      onPress={() => stack.navigate('Reminders')}
    />
  );
}
