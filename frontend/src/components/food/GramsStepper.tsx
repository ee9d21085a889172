import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Stepper } from '@/components/base/Stepper';
import { stepGrams } from '@/rules/portionSteps';
import { getAmountUnit } from '@/utils/portions';
import type { Serving } from '@tumwell/common/foods/types';

interface GramsStepperProps {
  name: string;
  serving?: Serving;
  /** The amount that a step starts from, since `text` may not be a valid number. */
  grams: number;
  text: string;
  inputRef?: Ref<TextInput>;
  onChangeText(text: string): void;
}

const DEFAULT_SERVING_GRAMS = 20;

export function GramsStepper({
  name,
  serving,
  grams,
  text,
  inputRef,
  onChangeText,
}: GramsStepperProps): ReactElement {
  const servingGrams = serving?.grams ?? DEFAULT_SERVING_GRAMS;
  return (
    <Stepper
      subject={name}
      unit={getAmountUnit(serving)}
      inputRef={inputRef}
      text={text}
      onChangeText={onChangeText}
      onStep={(direction) => onChangeText(String(stepGrams(grams, servingGrams, direction)))}
    />
  );
}
