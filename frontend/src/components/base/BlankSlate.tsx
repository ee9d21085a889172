import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Emblem, IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Flex';
import { space } from '@/theme';

import { Text } from './Text';

interface BlankSlateProps {
  emblem: Emblem;
  title: string;
  message: string;
  /** The way forward, as buttons. */
  children?: ReactNode;
}

/** Stands in for content that is empty, locked or could not be loaded. */
export function BlankSlate({ emblem, title, message, children }: BlankSlateProps): ReactElement {
  return (
    <View style={styles.slate}>
      <IconTile {...emblem} size={64} />
      <Column gap="xs">
        <Text role="heading" variant="section" centered>
          {title}
        </Text>
        <Text variant="note" color="secondary" centered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  actions: { alignSelf: 'stretch', marginTop: space.xs },
});
