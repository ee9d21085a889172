import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { TAG_CAUTIONS } from '@/config/foods';
import type { FoodTag } from '@tumwell/common/foods/types';

interface CautionNoticesProps {
  /** The tags that apply to the user's conditions. */
  tags: FoodTag[];
}

export function CautionNotices({ tags }: CautionNoticesProps): ReactElement {
  const refluxTags = tags.filter((tag) => tag !== 'gluten');
  return (
    <>
      {tags.includes('gluten') && (
        <Notice
          tone="red"
          icon="warning-outline"
          title="Contains gluten"
          message={TAG_CAUTIONS.gluten}
        />
      )}
      {refluxTags.length > 0 && (
        <Notice
          tone="amber"
          icon="warning-outline"
          title="May bring on reflux"
          message={refluxTags.map((tag) => TAG_CAUTIONS[tag]).join(' ')}
        />
      )}
    </>
  );
}
