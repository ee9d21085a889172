import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { ALCOHOL_WARNING, ESTIMATE_DISCLAIMER } from '@/config/foods';
import { useFoods } from '@/hooks/useFoods';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { typedGrams } from '@/rules/fields';
import { findDishesWithFood, findSwaps } from '@/rules/foodResults';
import { itemOf } from '@/rules/mealItems';
import { OwnFoodActions } from '@/screens/ownFood/OwnFoodActions';
import { describeAliases } from '@/utils/describeFood';
import { createDishResult, createFoodResult } from '@tumwell/common/foods/results';
import type { Food } from '@tumwell/common/foods/types';

import { FoodSection } from './FoodSection';
import { FoodSummary } from './FoodSummary';
import { GroupsSection } from './GroupsSection';
import { PortionCard } from './PortionCard';

const MAX_DISH_COUNT = 4;

function FoodDetail({ food }: { food: Food }): ReactElement {
  const stack = useStack();
  const { dishes, findFood } = useFoods();
  const { conditions } = useSettings();
  const [gramsText, setGramsText] = useState(String(food.serving.grams));
  const parsedGrams = typedGrams.safeParse(gramsText);
  const grams = parsedGrams.data ?? food.serving.grams;
  const swaps = findSwaps(food, findFood, conditions);
  const exampleDishes = findDishesWithFood(food, dishes).slice(0, MAX_DISH_COUNT);
  const isOwnFood = food.category === 'own';

  const logButton = (
    <Button
      label="Log this"
      disabled={!parsedGrams.success}
      onPress={() => stack.navigate('MealForm', { addition: { items: [itemOf(food, grams)] } })}
    />
  );
  return (
    <Page title={food.name} footer={logButton}>
      <FoodSummary
        category={food.category}
        subtitle={isOwnFood ? food.name : describeAliases(food)}
        tags={food.tags}
      />
      <PortionCard
        food={food}
        grams={grams}
        gramsText={gramsText}
        error={parsedGrams.error?.issues[0]?.message}
        onChangeGrams={setGramsText}
      />
      {!!food.note && <Notice icon="bulb-outline" message={food.note} />}
      {!!food.alcoholNote && (
        <Notice
          icon="wine-outline"
          tone="violet"
          title={`Gut impact, at ${food.abv}% alcohol`}
          message={food.alcoholNote}
        />
      )}
      <FoodSection
        title="Low-FODMAP swaps"
        rows={swaps.map((swap) => ({ result: createFoodResult(swap) }))}
      />
      <GroupsSection groups={food.groups} />
      <FoodSection
        title="Often found in"
        rows={exampleDishes.map((dish) => ({ result: createDishResult(dish) }))}
      />
      {isOwnFood ? (
        <OwnFoodActions food={food} />
      ) : (
        <Text variant="caption" color="secondary">
          {food.isAlcohol && `${ALCOHOL_WARNING} `}
          {ESTIMATE_DISCLAIMER}
        </Text>
      )}
    </Page>
  );
}

export function FoodDetailScreen({ route }: StaticScreenProps<{ foodId: string }>): ReactElement {
  const food = useFoods().findFood(route.params.foodId);
  if (food) return <FoodDetail key={food.id} food={food} />;
  return (
    <Page title="Food">
      <BlankSlate
        emblem={{ icon: 'bookmark-outline', tone: 'neutral' }}
        title="No longer in your foods"
        message="The meals that you logged it in still have it."
      />
    </Page>
  );
}
