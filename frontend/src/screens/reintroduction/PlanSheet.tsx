import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { useLatest } from '@/hooks/useDiary';
import { useSettings } from '@/hooks/useSettings';
import { isBarred, portionsFor } from '@/rules/reintroduction/portions';
import { STOPPING_SEVERITY } from '@/rules/reintroduction/verdict';

import { NO_GLUTEN_CHALLENGE } from './challengeText';
import { buildPortionColumn, PortionsHero } from './PortionsHero';
import { useChallengeActions } from './useChallengeActions';
import { type Ingredient, useChallengeFood } from './useChallengeFood';

interface PlanSheetProps {
  ingredient: Ingredient;
  onClose(): void;
}

const INSTRUCTIONS: { icon: IconName; text: string }[] = [
  { icon: 'medkit-outline', text: 'Never test a food that you may be allergic to.' },
  {
    icon: 'sunny-outline',
    text: 'Start on a settled day, and keep this food out of your other meals.',
  },
  {
    icon: 'hand-left-outline',
    text: `A symptom of ${STOPPING_SEVERITY} or more out of 10 ends the challenge at once.`,
  },
];

function GlutenWarning({ title }: { title: string }): ReactElement {
  return <Notice tone="amber" icon="warning-outline" title={title} message={NO_GLUTEN_CHALLENGE} />;
}

export function PlanSheet({ ingredient, onClose }: PlanSheetProps): ReactElement {
  const { conditions } = useSettings();
  const { startChallenge } = useChallengeActions();
  const food = useChallengeFood(ingredient);
  const recentMeals = useLatest('meal');
  const portionsGrams = portionsFor(food, recentMeals);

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
      {INSTRUCTIONS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} />
          <Text variant="note">{text}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
