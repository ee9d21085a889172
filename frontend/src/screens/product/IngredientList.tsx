import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Pill } from '@/components/base/Pill';
import { Text } from '@/components/base/Text';
import { CautionPills } from '@/components/food/CautionPills';
import { LevelPill } from '@/components/food/LevelPill';
import { Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { GROUP_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { cautionsFor } from '@/rules/cautions';
import { space, themedStyles } from '@/theme';
import type { Product } from '@tumwell/common/wire';

export function IngredientList({ ingredients }: Pick<Product, 'ingredients'>): ReactElement {
  const styles = useStyles();
  const { conditions } = useSettings();
  return (
    <Section title="Ingredients">
      <Card role="list" variant="flat" style={styles.list}>
        {ingredients.map(({ label, known, groups, gluten }, index) => (
          <Row
            key={index}
            role="listitem"
            wrap
            spread
            style={[styles.row, index > 0 && styles.divider]}
          >
            <Text variant={groups.length > 0 ? 'strong' : 'body'}>{label}</Text>
            <Row wrap gap="xs" style={styles.pills}>
              {groups.map((group) => (
                <Pill key={group} label={GROUP_LABELS[group]} tone="amber" />
              ))}
              <CautionPills tags={cautionsFor(gluten ? ['gluten'] : [], conditions)} />
              {!known && <LevelPill level="unknown" />}
            </Row>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: 0, paddingVertical: space.xs },
  row: { paddingVertical: space.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  pills: { flexShrink: 1 },
}));
