import type { ComponentProps, ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { GROUP_LABELS } from '@/config/labels';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';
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
    <Card>
      <Row gap="md">
        <IconTile {...JOB_LABELS.barcode.emblem} size={52} />
        <Column gap="xxs" grow>
          <Text role="heading" variant="section">
            {product.name}
          </Text>
          <Text variant="caption" color="secondary">
            {product.brand ?? `Barcode ${product.code}`}
          </Text>
        </Column>
      </Row>
      <Notice {...getNoticeProps(product)} />
    </Card>
  );
}
