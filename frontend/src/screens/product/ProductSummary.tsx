import type { ComponentProps, ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Notice } from '@/components/base/Notice';
import { GROUP_LABELS } from '@/config/labels';
import { countOf, inSentence, listOf } from '@/utils/format';
import type { Product } from '@tumwell/common/wire';

interface ProductSummaryProps {
  product: Product;
}

function getNoticeProps({ known, groups, ingredients }: Product): ComponentProps<typeof Notice> {
  const unknownCount = ingredients.filter((ingredient) => !ingredient.known).length;
  const unknownText =
    unknownCount > 0 ? `${countOf(unknownCount, 'ingredient')} could not be rated.` : '';
  if (groups.length > 0) {
    return {
      tone: 'amber',
      icon: 'warning-outline',
      title: `Has ${listOf(groups.map((group) => inSentence(GROUP_LABELS[group])))}`,
      message: `The ingredients that bring FODMAPs are marked below. ${unknownText}`.trim(),
    };
  }
  if (!known) {
    return {
      tone: 'neutral',
      icon: 'help-circle-outline',
      title: 'FODMAPs unknown',
      message: `${unknownText || 'There is no ingredient list for this product.'} Check the pack.`,
    };
  }
  return {
    tone: 'green',
    icon: 'checkmark-circle-outline',
    title: 'No FODMAP ingredients found',
    message: unknownText || 'Going by the ingredient list, it is likely to be low.',
  };
}

export function ProductSummary({ product }: ProductSummaryProps): ReactElement {
  return (
    <>
      <HeroCard
        icon="barcode-outline"
        title={product.name}
        subtitle={product.brand ?? `Barcode ${product.code}`}
      />
      <Notice {...getNoticeProps(product)} />
    </>
  );
}
