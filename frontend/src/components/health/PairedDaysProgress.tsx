import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { MIN_PAIRED_DAYS } from '@/rules/health/verdict';

export function PairedDaysProgress({ pairedDays }: { pairedDays: number }): ReactElement {
  return (
    <Column gap="sm">
      <Meter
        label="Days to compare"
        value={`${pairedDays} of ${MIN_PAIRED_DAYS}`}
        share={pairedDays / MIN_PAIRED_DAYS}
      />
      <Text variant="caption" color="secondary">
        A day counts when it has health data, and either a symptom or a “No symptoms” tap.
      </Text>
    </Column>
  );
}
