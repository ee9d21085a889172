import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/base/TextLink';
import { useStack } from '@/hooks/useStack';

import { useLastSyncedText } from './useLastSyncedText';

export function LastSyncedLink(): ReactElement {
  const stack = useStack();
  const label = useLastSyncedText();
  return (
    <View style={styles.centered}>
      <TextLink label={label} onPress={() => stack.navigate('HealthSync')} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
});
