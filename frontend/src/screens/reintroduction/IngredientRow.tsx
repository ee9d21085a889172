import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Pill } from '@/components/base/Pill';
import { CATEGORY_EMBLEMS } from '@/components/food/categoryEmblems';
import { CautionPills } from '@/components/food/CautionPills';
import { Row } from '@/components/layout/Flex';
import { useItemCautions } from '@/hooks/useFoods';
import { latestResultOf } from '@/rules/reintroduction/status';
import type { Challenge } from '@/types/program';
import { RESULT_LABELS } from '@/utils/describeChallenge';

import { describeGroups } from './challengeText';
import { RESULT_EMBLEMS } from './emblems';
import { type Ingredient, useIngredientFood } from './useChallengeFood';

export interface IngredientListProps {
  challenges: Challenge[];
  onSelect(ingredientId: string): void;
}

interface IngredientRowProps extends Ingredient, IngredientListProps {
  /** Defaults to the food's FODMAP groups. */
  subtitle?: string;
}

export function IngredientRow({
  ingredientId,
  label,
  challenges,
  subtitle,
  onSelect,
}: IngredientRowProps): ReactElement {
  const food = useIngredientFood({ ingredientId, label });
  const getCautions = useItemCautions();
  const cautions = getCautions({ ingredientId });
  const result = latestResultOf(ingredientId, challenges);
  return (
    <ListRow
      emblem={CATEGORY_EMBLEMS[food.category]}
      title={food.name}
      subtitle={subtitle ?? describeGroups(food)}
      onPress={() => onSelect(ingredientId)}
    >
      {(result || cautions.length > 0) && (
        <Row wrap gap="xs">
          {result && <Pill label={RESULT_LABELS[result]} tone={RESULT_EMBLEMS[result].tone} />}
          <CautionPills tags={cautions} />
        </Row>
      )}
    </ListRow>
  );
}
