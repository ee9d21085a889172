import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Flex';
import { space } from '@/theme';

import type { ScenarioName } from '../scenarios';
import { SWITCHES, usePositions } from '../switches';
import { ServerStatus } from './ServerStatus';

interface PanelProps {
  onScenario(name: ScenarioName): void;
}

export function Panel({ onScenario }: PanelProps): ReactElement {
  usePositions();
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text variant="section">Development</Text>
      <Button variant="tinted" label="Load the sample diary" onPress={() => onScenario('sample')} />
      <Button
        variant="tinted"
        label="Reset to a fresh install"
        onPress={() => onScenario('fresh')}
      />
      {SWITCHES.map((one) => (
        <Field key={one.name} label={one.label}>
          <Row wrap gap="xs" role="radiogroup" aria-label={one.label}>
            {one.positions.map((position) => (
              <Chip
                key={position}
                label={position}
                checked={one.get() === position}
                onPress={() => one.set(position)}
                style={styles.position}
              />
            ))}
          </Row>
        </Field>
      ))}
      <ServerStatus />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg },
  position: { minHeight: 30 },
});
