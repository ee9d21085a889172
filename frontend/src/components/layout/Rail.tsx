import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_EDGE, space } from '@/theme';

interface RailProps {
  children: ReactNode;
}

/** A row that scrolls sideways, out to the screen's edges. */
export function Rail({ children }: RailProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_EDGE },
  content: { gap: space.sm, paddingHorizontal: SCREEN_EDGE },
});
