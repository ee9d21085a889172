import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { ESTIMATE_DISCLAIMER } from '@/config/foods';
import { useFoods } from '@/hooks/useFoods';
import { useStack } from '@/hooks/useStack';
import { createMealAddition, rateResult } from '@/rules/foodResults';
import { describeAliases } from '@/utils/describeFood';
import { createDishResult, createFoodResult } from '@tumwell/common/foods/results';
import type { Dish } from '@tumwell/common/foods/types';

import { FoodSection } from './FoodSection';
import { FoodSummary } from './FoodSummary';
import { GroupsSection } from './GroupsSection';
import { LevelHeading } from './LevelHeading';

export function DishDetailScreen({ route }: StaticScreenProps<{ dish: Dish }>): ReactElement {
  const { dish } = route.params;
  const stack = useStack();
  const { findFood } = useFoods();
  const result = createDishResult(dish);
  const { level, groups, tags } = rateResult(result, findFood);
  const ingredientRows = dish.ingredients.flatMap(({ foodId, grams }) => {
    const food = findFood(foodId);
    return food ? { result: createFoodResult(food), grams } : [];
  });

  const logButton = (
    <Button
      label="Log this"
      onPress={() => stack.navigate('MealForm', { addition: createMealAddition(result, findFood) })}
    />
  );
  return (
    <Page title={dish.name} footer={logButton}>
      <FoodSummary category="dishes" subtitle={describeAliases(dish)} tags={tags} />
      <Card>
        <LevelHeading portion="1 serving" level={level} />
        <Text variant="note" color="secondary">
          This is a typical recipe. When you log it, you can change or leave out any ingredient.
        </Text>
      </Card>
      <FoodSection title="Ingredients" rows={ingredientRows} />
      <GroupsSection groups={groups} />
      <Text variant="caption" color="secondary">
        {ESTIMATE_DISCLAIMER}
      </Text>
    </Page>
  );
}
