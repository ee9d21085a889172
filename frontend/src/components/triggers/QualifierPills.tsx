import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { CautionPills } from '@/components/food/CautionPills';
import type { IngredientStatus } from '@/types/program';
import type { FoodTag } from '@tumwell/common/foods/types';

interface QualifierPillsProps {
  status: IngredientStatus;
  isGrouped: boolean;
  cautions: FoodTag[];
}

export function QualifierPills({ status, isGrouped, cautions }: QualifierPillsProps): ReactElement {
  return (
    <>
      {status === 'confirmed' && (
        <Pill label="Confirmed by a challenge" tone="red" icon="flask-outline" />
      )}
      {status === 'tolerated' && (
        <Pill label="Tolerated in a challenge" tone="green" icon="flask-outline" />
      )}
      {isGrouped && <Pill label="Can’t be told apart yet" />}
      <CautionPills tags={cautions} />
    </>
  );
}
