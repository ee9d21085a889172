import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Row } from '@/components/layout/Flex';
import { usePremiumGate } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';

export function CaptureButtons(): ReactElement {
  const stack = useStack();
  const runIfPremium = usePremiumGate('photo');
  return (
    <Row>
      <Button
        label="Photo"
        icon="camera-outline"
        variant="tinted"
        style={styles.half}
        onPress={() => runIfPremium(() => stack.navigate('TakePhoto'))}
      />
      <Button
        label="Barcode"
        icon="barcode-outline"
        variant="tinted"
        style={styles.half}
        onPress={() => stack.navigate('Scanner')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
