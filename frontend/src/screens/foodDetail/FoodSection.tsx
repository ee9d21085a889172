import type { ReactElement } from 'react';

import { FoodRow } from '@/components/food/FoodRow';
import { Section } from '@/components/layout/Section';
import { useFoods } from '@/hooks/useFoods';
import { useOpenFoodDetail } from '@/hooks/useOpenFoodDetail';
import { useSettings } from '@/hooks/useSettings';
import { getFoodOrDish } from '@tumwell/common/foods/results';
import type { SearchResult } from '@tumwell/common/foods/types';

interface FoodSectionProps {
  title: string;
  /** `grams` defaults to the food's usual serving. */
  rows: { result: SearchResult; grams?: number }[];
}

/** Renders nothing when `rows` is empty. */
export function FoodSection({ title, rows }: FoodSectionProps): ReactElement | null {
  const { findFood } = useFoods();
  const { conditions } = useSettings();
  const openDetail = useOpenFoodDetail();
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      {rows.map(({ result, grams }) => (
        <FoodRow
          key={getFoodOrDish(result).id}
          result={result}
          grams={grams}
          conditions={conditions}
          findFood={findFood}
          onPress={openDetail}
        />
      ))}
    </Section>
  );
}
