import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { CautionPills } from '@/components/food/CautionPills';
import { LevelPill } from '@/components/food/LevelPill';
import { Row } from '@/components/layout/Flex';
import { useFoods, useItemCautions } from '@/hooks/useFoods';
import { itemOf, itemsOfDish, mealLevel } from '@/rules/mealItems';
import type { MealAddition } from '@/types/entries';
import { summariseItems } from '@/utils/describeEntry';
import type { FindFood, SearchResult } from '@tumwell/common/foods/types';

interface FoodResultsProps {
  results: SearchResult[];
  onPick(addition: MealAddition): void;
}

interface Offer {
  title: string;
  subtitle: string;
  addition: MealAddition;
}

function offerOf(result: SearchResult, findFood: FindFood): Offer {
  if (result.kind === 'food') {
    const { name, serving } = result.food;
    const subtitle = `${serving.label} · ${serving.grams} g`;
    return { title: name, subtitle, addition: { items: [itemOf(result.food)] } };
  }
  const { name } = result.dish;
  const items = itemsOfDish(result.dish, findFood);
  return { title: name, subtitle: `Dish · ${summariseItems(items)}`, addition: { name, items } };
}

export const FoodResults = memo(function FoodResults({
  results,
  onPick,
}: FoodResultsProps): ReactElement[] {
  const { findFood } = useFoods();
  const cautionsOf = useItemCautions();
  return results.map((result, place) => {
    const { title, subtitle, addition } = offerOf(result, findFood);
    const cautions = addition.items.flatMap(cautionsOf);
    return (
      // Keyed by place, so that a keystroke rewrites the rows and does not rebuild them.
      <ListRow
        key={place}
        title={title}
        subtitle={subtitle}
        trailing={<LevelPill level={mealLevel(addition.items)} />}
        onPress={() => onPick(addition)}
      >
        {cautions.length > 0 && (
          <Row wrap gap="xs">
            <CautionPills tags={cautions} />
          </Row>
        )}
      </ListRow>
    );
  });
});
