import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Field } from '@/components/base/Field';
import { Text } from '@/components/base/Text';
import { GramsStepper } from '@/components/food/GramsStepper';
import { PortionScale } from '@/components/food/PortionScale';
import { describePortion } from '@/utils/portions';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Food } from '@tumwell/common/foods/types';

import { LevelHeading } from './LevelHeading';

interface PortionCardProps {
  food: Food;
  grams: number;
  gramsText: string;
  error?: string;
  onChangeGrams(text: string): void;
}

/** Returns why the level of `food` is the same at every portion, or null when it has thresholds. */
function explainFixedLevel(food: Food): string | null {
  if (getFoodLevel(food) === 'unknown') {
    return 'Its FODMAPs are not known, so it is never counted as low. Your diary can still show whether symptoms follow it.';
  }
  if (food.ownLevel) return 'A food of your own has the same level at any portion.';
  if (food.groups.length === 0) return 'It has next to no FODMAPs, so it is low at any portion.';
  return null;
}

export function PortionCard({
  food,
  grams,
  gramsText,
  error,
  onChangeGrams,
}: PortionCardProps): ReactElement {
  const explanation = explainFixedLevel(food);
  return (
    <Card>
      <LevelHeading
        portion={describePortion(food.serving, grams)}
        level={getFoodLevel(food, grams)}
      />
      {explanation ? (
        <Text variant="note" color="secondary">
          {explanation}
        </Text>
      ) : (
        <PortionScale food={food} grams={grams} />
      )}
      <Field error={error}>
        <GramsStepper
          name={food.name}
          serving={food.serving}
          grams={grams}
          text={gramsText}
          onChangeText={onChangeGrams}
        />
      </Field>
    </Card>
  );
}
