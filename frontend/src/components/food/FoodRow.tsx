import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Flex';
import { cautionsFor } from '@/rules/cautions';
import { rateResult } from '@/rules/foodResults';
import { space } from '@/theme';
import type { Condition } from '@/types/settings';
import { describeDish, describeFood, formatResultName } from '@/utils/describeFood';
import type { FindFood, SearchResult } from '@tumwell/common/foods/types';

import { CATEGORY_EMBLEMS } from './categoryEmblems';
import { CautionPills } from './CautionPills';
import { LevelPill } from './LevelPill';

/** `compact` omits the icon. `alcohol` omits it too, and adds the drink's gut impact. */
export type FoodRowVariant = 'default' | 'compact' | 'alcohol';

interface FoodRowProps {
  result: SearchResult;
  /** Overrides a food's usual serving. */
  grams?: number;
  variant?: FoodRowVariant;
  conditions: Condition[];
  findFood: FindFood;
  onPress(result: SearchResult, grams?: number): void;
}

/** A food or dish with its portion, its level and the cautions for the user's `conditions`. */
export const FoodRow = memo(function FoodRow({
  result,
  grams,
  variant = 'default',
  conditions,
  findFood,
  onPress,
}: FoodRowProps): ReactElement {
  const { level, tags } = rateResult(result, findFood, grams);
  const cautions = cautionsFor(tags, conditions);
  const isFood = result.kind === 'food';
  const category = isFood ? result.food.category : 'dishes';
  return (
    <ListRow
      emblem={variant === 'default' ? CATEGORY_EMBLEMS[category] : undefined}
      title={formatResultName(result)}
      subtitle={isFood ? describeFood(result.food, grams) : describeDish(result.dish, findFood)}
      trailing={<LevelPill level={level} />}
      onPress={() => onPress(result, grams)}
    >
      {isFood && variant === 'alcohol' && <Text variant="note">{result.food.alcoholNote}</Text>}
      {cautions.length > 0 && (
        <Row wrap gap="xs" style={styles.cautions}>
          <CautionPills tags={cautions} />
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  cautions: { marginTop: space.xxs },
});
