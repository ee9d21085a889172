import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/base/SwitchRow';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { useLatest } from '@/hooks/useDiary';
import { useRuntime } from '@/hooks/useRuntime';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { clockTime } from '@/rules/clockTime';
import { patternMinute, SYMPTOMS_FOR_A_PATTERN } from '@/rules/reminders';
import { REMINDER_KINDS, type ReminderKind } from '@/types/settings';
import { inBackground } from '@/utils/background';

import { REMINDER_ROWS } from './kinds';
import { PermissionNotice } from './PermissionNotice';
import { SupplementTimes } from './SupplementTimes';

export function RemindersScreen(): ReactElement {
  const { askPermission } = useRuntime().reminders.getState();
  const { reminders: switchedOn } = useSettings();
  const changeSettings = useChangeSettings();
  const minute = patternMinute(useLatest('symptom'));
  const patternTime =
    minute === null
      ? `once ${SYMPTOMS_FOR_A_PATTERN} are logged`
      : `which is ${clockTime(minute)} for now`;

  function toggle(kind: ReminderKind, isOn: boolean): void {
    const others = switchedOn.filter((other) => other !== kind);
    void changeSettings({ reminders: isOn ? [...others, kind] : others });
    if (isOn) inBackground(askPermission());
  }

  return (
    <Page title="Reminders">
      <PermissionNotice />
      <Column gap="sm">
        {REMINDER_KINDS.map((kind) => {
          const row = REMINDER_ROWS[kind];
          return (
            <SwitchRow
              key={kind}
              {...row}
              subtitle={kind === 'pattern' ? `${row.subtitle}, ${patternTime}` : row.subtitle}
              value={switchedOn.includes(kind)}
              onChange={(isOn) => toggle(kind, isOn)}
            />
          );
        })}
        <Text variant="caption" color="secondary">
          Reminders are discreet. None names a symptom or a medicine.
        </Text>
      </Column>
      {switchedOn.includes('supplement') && <SupplementTimes />}
    </Page>
  );
}
