import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { Text } from '@/components/base/Text';
import { CATEGORY_EMBLEMS } from '@/components/food/categoryEmblems';
import { CautionNotices } from '@/components/food/CautionNotices';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { type BrowseCategory, CATEGORY_LABELS } from '@/config/foods';
import { useSettings } from '@/hooks/useSettings';
import { cautionsFor } from '@/rules/cautions';
import { capitalise } from '@/utils/format';
import type { FoodTag } from '@tumwell/common/foods/types';

interface FoodSummaryProps {
  category: BrowseCategory;
  subtitle: string;
  tags: FoodTag[];
}

/** The top of a detail screen: category, tags and the cautions for the user's conditions. */
export function FoodSummary({ category, subtitle, tags }: FoodSummaryProps): ReactElement {
  const { conditions } = useSettings();
  return (
    <Column>
      <Row gap="md">
        <IconTile {...CATEGORY_EMBLEMS[category]} size={52} />
        <Column gap="xxs" grow>
          <Row wrap>
            <Text variant="strong">{CATEGORY_LABELS[category]}</Text>
            {tags.map((tag) => (
              <Pill key={tag} label={capitalise(tag)} />
            ))}
          </Row>
          {!!subtitle && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      <CautionNotices tags={cautionsFor(tags, conditions)} />
    </Column>
  );
}
