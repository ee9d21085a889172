import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { VolumePicker } from '@/components/entries/VolumePicker';
import { IconTile } from '@/components/icons/IconTile';
import { useChangeSettings } from '@/hooks/useSettings';
import { useWaterGoalDraft } from '@/hooks/useWaterGoalDraft';

import { StepPage } from './StepPage';

export function WaterGoalStep(): ReactElement {
  const changeSettings = useChangeSettings();
  const { picker, submit } = useWaterGoalDraft();
  const finish = (): void =>
    submit((waterGoalMl) => void changeSettings({ waterGoalMl, onboarded: true }));
  return (
    <StepPage
      picture={<IconTile {...ENTRY_EMBLEMS.water} size={72} />}
      title="Your daily water goal"
      lead="Water is one of the four parts of your wellness score. If a clinician has given you an amount, use that."
      footer={<Button label="Start my diary" onPress={finish} />}
    >
      <VolumePicker {...picker} />
    </StepPage>
  );
}
