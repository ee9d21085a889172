import { type ComponentProps, useState } from 'react';

import type { VolumePicker } from '@/components/entries/VolumePicker';
import { GOAL_SCALE } from '@/config/volumes';
import { volumeIn } from '@/rules/amounts';
import { FIELDS, typedVolume } from '@/rules/fields';

import { useSettings } from './useSettings';

interface WaterGoalDraft {
  picker: ComponentProps<typeof VolumePicker>;
  /** Hands over the goal, or shows what is wrong with it. */
  submit(onValid: (waterGoalMl: number) => void): void;
}

export function useWaterGoalDraft(): WaterGoalDraft {
  const { volumeUnit: unit, waterGoalMl } = useSettings();
  const [text, setText] = useState(String(volumeIn(unit, waterGoalMl)));
  const [wasSubmitted, setSubmitted] = useState(false);
  const goal = typedVolume(FIELDS.waterGoalMl, unit, waterGoalMl).safeParse(text);
  const error = wasSubmitted ? goal.error?.issues[0]?.message : undefined;
  return {
    picker: { scale: GOAL_SCALE, unit, text, error, onChangeText: setText },
    submit: (onValid) => (goal.success ? onValid(goal.data) : setSubmitted(true)),
  };
}
