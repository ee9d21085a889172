import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useSettings } from '@/hooks/useSettings';
import { summariseItems } from '@/utils/describeEntry';
import { inSentence } from '@/utils/format';
import type { Product } from '@tumwell/common/wire';

/** Rendered for coeliac disease only. `ingredients` can confirm gluten, but never its absence. */
export function GlutenNotice({ ingredients }: Pick<Product, 'ingredients'>): ReactElement | null {
  if (!useSettings().conditions.includes('coeliac')) return null;
  const sources = ingredients.filter(({ gluten }) => gluten);
  return sources.length > 0 ? (
    <Notice
      tone="red"
      icon="warning-outline"
      title="Contains gluten"
      message={`From ${inSentence(summariseItems(sources))}. Check the pack before you eat it.`}
    />
  ) : (
    <Notice
      tone="neutral"
      title="Check the pack for gluten"
      message="Tumwell cannot rule gluten out. Lists can be incomplete, and do not show traces."
    />
  );
}
