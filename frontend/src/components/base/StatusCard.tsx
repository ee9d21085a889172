import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Emblem, IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';

import { Card } from './Card';
import { Text } from './Text';

interface StatusCardProps {
  emblem: Emblem;
  title: string;
  message: string;
  /** Rendered at full width under `message`. */
  children?: ReactNode;
}

export function StatusCard({ emblem, title, message, children }: StatusCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md" style={styles.header}>
        <IconTile {...emblem} />
        <Column gap="xxs" grow>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="note" color="secondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
});
