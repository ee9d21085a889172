import type { ReactElement } from 'react';

import { VolumePicker } from '@/components/entries/VolumePicker';
import { useWaterGoalDraft } from '@/hooks/useWaterGoalDraft';

import { SettingSheet } from './SettingSheet';
import type { Closable } from './SheetRow';

export function WaterGoalSheet({ onClose }: Closable): ReactElement {
  const { picker, submit } = useWaterGoalDraft();
  return (
    <SettingSheet
      title="Water goal"
      lead="A new goal starts today. Earlier days keep the goal that they had."
      onSave={(keep) => submit((waterGoalMl) => keep({ waterGoalMl }))}
      onClose={onClose}
    >
      <VolumePicker {...picker} />
    </SettingSheet>
  );
}
