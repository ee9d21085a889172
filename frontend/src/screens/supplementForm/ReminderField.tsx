import { minutesInHour } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { SwitchRow } from '@/components/base/SwitchRow';
import { TimeSheet } from '@/components/calendar/TimeSheet';
import { Column } from '@/components/layout/Flex';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useHour } from '@/hooks/useToday';
import { clockTime } from '@/rules/clockTime';
import { PermissionNotice } from '@/screens/reminders/PermissionNotice';

interface ReminderFieldProps {
  time?: string;
  onChange(time: string | null): void;
}

export function ReminderField({ time, onChange }: ReminderFieldProps): ReactElement {
  const stack = useStack();
  const hour = useHour();
  const { reminders } = useSettings();
  const [isPicking, setPicking] = useState(false);
  return (
    <Column gap="sm">
      <SwitchRow
        emblem={{ icon: 'notifications-outline', tone: 'violet' }}
        title="Daily reminder"
        subtitle={time ? `Every day at ${time}` : 'Off'}
        value={time !== undefined}
        onChange={(isOn) => onChange(isOn ? clockTime(hour * minutesInHour) : null)}
      />
      {!!time && (
        <Button variant="tinted" label="Change the time" onPress={() => setPicking(true)} />
      )}
      {!!time && !reminders.includes('supplement') && (
        <Notice
          tone="amber"
          message="Supplement reminders are switched off, so this one will not ring yet."
          actions={[{ label: 'Open reminders', onPress: () => stack.navigate('Reminders') }]}
        />
      )}
      {!!time && reminders.includes('supplement') && <PermissionNotice />}
      {!!time && isPicking && (
        <TimeSheet
          title="Remind me at"
          time={time}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
