import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { space } from '@/theme';
import { describePortion, formatAmount } from '@/utils/portions';
import type { Food } from '@tumwell/common/foods/types';

import { PlateDrawing, type PortionStatus } from './PlateDrawing';

interface PortionColumn {
  amount: string;
  caption: string;
  status?: PortionStatus;
}

interface PortionsHeroProps {
  title: string;
  subtitle: string;
  /** One for each day of the challenge. */
  columns: PortionColumn[];
}

const PLATE_SHARES = [1 / 4, 1 / 2, 1];

const STATUS_LABELS: Record<PortionStatus, string> = {
  notEaten: 'not eaten',
  eaten: 'eaten, no check-in',
  noSymptoms: 'no symptoms',
  symptoms: 'symptoms followed',
  severeSymptom: 'a strong symptom followed',
};

export function buildPortionColumn(
  food: Food,
  grams: number,
  status?: PortionStatus
): PortionColumn {
  return {
    amount: formatAmount(food.serving, grams),
    caption: describePortion(food.serving, grams),
    status,
  };
}

function describeColumn({ amount, caption, status }: PortionColumn, dayNumber: number): string {
  const description = `Day ${dayNumber}, ${amount}, ${caption}`;
  return status ? `${description}, ${STATUS_LABELS[status]}` : description;
}

/** A challenge's three days, drawn as plates with a quarter, a half and a full portion. */
export function PortionsHero({ title, subtitle, columns }: PortionsHeroProps): ReactElement {
  return (
    <HeroCard titleVariant="headline" title={title} subtitle={subtitle}>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describeColumn(column, index + 1)}
            style={styles.column}
          >
            <Text variant="tag" color="onFill" style={styles.day}>
              Day {index + 1}
            </Text>
            <PlateDrawing share={PLATE_SHARES[index] ?? 1} status={column.status} />
            <Text variant="strong" color="onFill" centered style={styles.amount}>
              {column.amount}
            </Text>
            <Text variant="caption" color="onFill" centered>
              {column.caption}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, alignItems: 'center' },
  day: { marginBottom: 6 },
  amount: { marginTop: space.sm },
});
