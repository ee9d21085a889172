import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { GROUP_LABELS } from '@/config/labels';
import { useStack } from '@/hooks/useStack';
import { inSentence, capitalise, listOf } from '@/utils/format';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Food } from '@tumwell/common/foods/types';

interface FodmapGroupsRowProps {
  /** Undefined for an ingredient that is in no food table. */
  food: Food | undefined;
}

function describeGroups(food: Food | undefined): string {
  if (food && food.groups.length > 0) {
    return capitalise(listOf(food.groups.map((group) => inSentence(GROUP_LABELS[group]))));
  }
  return food && getFoodLevel(food) === 'low'
    ? 'None. A food can upset you in other ways.'
    : 'Not known for this food';
}

export function FodmapGroupsRow({ food }: FodmapGroupsRowProps): ReactElement {
  const stack = useStack();
  return (
    <ListRow
      emblem={{ icon: 'nutrition-outline', tone: 'green' }}
      title="FODMAP groups"
      subtitle={describeGroups(food)}
      onPress={food && (() => stack.navigate('FoodDetail', { foodId: food.id }))}
    />
  );
}
