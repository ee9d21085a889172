import { type ReactElement, useState } from 'react';

import { ConditionPicker } from '@/components/settings/ConditionPicker';
import { useSettings } from '@/hooks/useSettings';

import { SettingSheet } from './SettingSheet';
import type { Closable } from './SheetRow';

export function ConditionsSheet({ onClose }: Closable): ReactElement {
  const [conditions, setConditions] = useState(useSettings().conditions);
  return (
    <SettingSheet
      title="Conditions"
      lead="Choose any that apply, or none."
      onSave={(keep) => keep({ conditions })}
      onClose={onClose}
    >
      <ConditionPicker value={conditions} onChange={setConditions} />
    </SettingSheet>
  );
}
