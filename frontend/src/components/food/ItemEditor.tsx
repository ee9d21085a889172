import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Card } from '@/components/base/Card';
import { Field } from '@/components/base/Field';
import { IconButton } from '@/components/base/IconButton';
import { Pill } from '@/components/base/Pill';
import { Text } from '@/components/base/Text';
import { type Action, TextLink } from '@/components/base/TextLink';
import { Column, Row } from '@/components/layout/Flex';
import { GROUP_LABELS } from '@/config/labels';
import { space } from '@/theme';
import type { MealItem } from '@/types/entries';
import { capitalise } from '@/utils/format';
import { describePortion } from '@/utils/portions';
import type { FoodTag, Serving } from '@tumwell/common/foods/types';

import { CautionPills } from './CautionPills';
import { GramsStepper } from './GramsStepper';
import { LevelPill } from './LevelPill';

interface ItemEditorProps {
  /** Rated at the amount in `gramsText`. */
  item: MealItem;
  serving?: Serving;
  cautions: FoodTag[];
  gramsText: string;
  gramsRef?: Ref<TextInput>;
  error?: string;
  /** A link beside the level. */
  action?: Action;
  onChangeGrams(text: string): void;
  onRemove(): void;
}

export function ItemEditor({
  item,
  serving,
  cautions,
  gramsText,
  gramsRef,
  error,
  action,
  onChangeGrams,
  onRemove,
}: ItemEditorProps): ReactElement {
  return (
    <Field error={error}>
      <Card style={styles.card}>
        <Row wrap spread>
          <Column gap="xxs" style={styles.name}>
            <Text variant="strong">{item.label}</Text>
            {serving && (
              <Text variant="caption" color="secondary">
                {capitalise(describePortion(serving, item.grams))}
              </Text>
            )}
          </Column>
          <GramsStepper
            name={item.label}
            serving={serving}
            grams={item.grams}
            text={gramsText}
            inputRef={gramsRef}
            onChangeText={onChangeGrams}
          />
        </Row>
        <Row>
          <Row wrap grow gap="xs" style={styles.pills}>
            <LevelPill level={item.level} />
            {item.level !== 'low' &&
              item.fodmapGroups.map((group) => <Pill key={group} label={GROUP_LABELS[group]} />)}
            <CautionPills tags={cautions} />
          </Row>
          {action && <TextLink {...action} />}
          <IconButton icon="trash-outline" label={`Remove ${item.label}`} onPress={onRemove} />
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingLeft: space.lg, paddingBottom: space.xxs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  pills: { paddingVertical: space.sm },
});
