import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ConditionPicker } from '@/components/settings/ConditionPicker';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';

import { StepPage, type StepProps } from './StepPage';

export function ConditionsStep({ onNext }: StepProps): ReactElement {
  const [conditions, setConditions] = useState(useSettings().conditions);
  const changeSettings = useChangeSettings();

  async function keep(): Promise<void> {
    if (await changeSettings({ conditions })) onNext();
  }

  return (
    <StepPage
      title="What are you managing?"
      lead="Choose any that apply, or none. You can change this later."
      footer={<Button label="Continue" onPress={() => void keep()} />}
    >
      <ConditionPicker value={conditions} onChange={setConditions} />
    </StepPage>
  );
}
