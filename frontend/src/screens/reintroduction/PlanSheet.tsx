import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { useLatest } from '@/hooks/useDiary';
import { useSettings } from '@/hooks/useSettings';
import { adjustOwnServing, isBarred, portionsFor } from '@/rules/reintroduction/portions';

import { NO_GLUTEN_CHALLENGE } from './challengeText';
import { Instructions } from './Instructions';
import { buildPortionColumn, PortionsHero } from './PortionsHero';
import { useChallengeActions } from './useChallengeActions';
import { type Ingredient, useIngredientFood } from './useChallengeFood';

interface PlanSheetProps {
  ingredient: Ingredient;
  onClose(): void;
}

function GlutenWarning({ title }: { title: string }): ReactElement {
  return <Notice tone="amber" icon="warning-outline" title={title} message={NO_GLUTEN_CHALLENGE} />;
}

export function PlanSheet({ ingredient, onClose }: PlanSheetProps): ReactElement {
  const { conditions } = useSettings();
  const { startChallenge } = useChallengeActions();
  const baseFood = useIngredientFood(ingredient);
  const recentMeals = useLatest('meal');
  const portionsGrams = portionsFor(baseFood, recentMeals);
  const food = adjustOwnServing(baseFood, portionsGrams);

  if (isBarred(food, conditions)) {
    return (
      <Sheet
        title="No challenge for this food"
        onClose={onClose}
        footer={<Button label="Choose another food" onPress={onClose} />}
      >
        <GlutenWarning title={`${food.name} has gluten`} />
      </Sheet>
    );
  }

  function handleStart(firstPortion: 'now' | 'later'): void {
    onClose();
    startChallenge(food, portionsGrams, firstPortion);
  }

  return (
    <Sheet
      title="Your three-day plan"
      onClose={onClose}
      footer={
        <>
          <Button label="Start and log day 1" onPress={() => handleStart('now')} />
          <Button label="I’ll have it later" variant="text" onPress={() => handleStart('later')} />
        </>
      }
    >
      {food.ownLevel && conditions.includes('coeliac') && (
        <GlutenWarning title="Check that it has no gluten" />
      )}
      {food.isAlcohol && (
        <Notice
          tone="amber"
          icon="wine-outline"
          message="Alcohol irritates the gut whatever its FODMAP level, so no result makes a drink safe."
        />
      )}
      <PortionsHero
        title={food.name}
        subtitle="A little more each day"
        columns={portionsGrams.map((grams) => buildPortionColumn(food, grams))}
      />
      <Instructions />
    </Sheet>
  );
}
