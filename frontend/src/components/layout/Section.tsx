import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/base/Text';
import { type Action, TextLink } from '@/components/base/TextLink';
import { space } from '@/theme';

import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row spread style={action ? styles.withAction : styles.alone}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  alone: { marginTop: space.xs },
  withAction: { marginTop: -space.xs, marginBottom: -space.sm },
});
