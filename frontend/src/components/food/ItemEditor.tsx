import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Card } from '@/components/base/Card';
import { Field } from '@/components/base/Field';
import { IconButton } from '@/components/base/IconButton';
import { Pill } from '@/components/base/Pill';
import { Stepper } from '@/components/base/Stepper';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { GROUP_LABELS } from '@/config/labels';
import { stepGrams } from '@/rules/portionSteps';
import { space } from '@/theme';
import type { MealItem } from '@/types/entries';
import { describePortion } from '@/utils/portions';
import type { FoodTag, Serving } from '@tumwell/common/foods/types';

import { CautionPills } from './CautionPills';
import { LevelPill } from './LevelPill';

interface ItemEditorProps {
  /** Rated at the amount that is typed. */
  item: MealItem;
  serving?: Serving;
  cautions: FoodTag[];
  gramsText: string;
  gramsRef?: Ref<TextInput>;
  error?: string;
  onChangeGrams(text: string): void;
  onRemove(): void;
}

const SERVING_GRAMS_WHEN_UNKNOWN = 20;

export function ItemEditor({
  item,
  serving,
  cautions,
  gramsText,
  gramsRef,
  error,
  onChangeGrams,
  onRemove,
}: ItemEditorProps): ReactElement {
  const servingGrams = serving?.grams ?? SERVING_GRAMS_WHEN_UNKNOWN;
  return (
    <Field error={error}>
      <Card style={styles.card}>
        <Row wrap spread>
          <Column gap="xxs" style={styles.name}>
            <Text variant="strong">{item.label}</Text>
            {serving && (
              <Text variant="caption" color="secondary">
                {describePortion(serving, item.grams)}
              </Text>
            )}
          </Column>
          <Stepper
            subject={item.label}
            unit="g"
            inputRef={gramsRef}
            text={gramsText}
            onChangeText={onChangeGrams}
            onStep={(direction) =>
              onChangeGrams(String(stepGrams(item.grams, servingGrams, direction)))
            }
          />
        </Row>
        <Row>
          <Row wrap grow gap="xs">
            <LevelPill level={item.level} />
            {item.level !== 'low' &&
              item.fodmapGroups.map((group) => <Pill key={group} label={GROUP_LABELS[group]} />)}
            <CautionPills tags={cautions} />
          </Row>
          <IconButton icon="close" label={`Remove ${item.label}`} onPress={onRemove} />
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingLeft: space.lg, paddingBottom: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
