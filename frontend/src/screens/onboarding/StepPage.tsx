import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { SCREEN_EDGE, space } from '@/theme';

export interface StepProps {
  onNext(): void;
}

interface StepPageProps {
  picture?: ReactNode;
  title: string;
  lead: string;
  children: ReactNode;
  footer: ReactNode;
}

export function StepPage({ picture, title, lead, children, footer }: StepPageProps): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {picture}
        <Column gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondary">{lead}</Text>
        </Column>
        <Column gap="sm">{children}</Column>
      </ScrollView>
      <Column gap="xs" style={styles.footer}>
        {footer}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, padding: SCREEN_EDGE },
  footer: { paddingHorizontal: SCREEN_EDGE, paddingVertical: space.md },
});
