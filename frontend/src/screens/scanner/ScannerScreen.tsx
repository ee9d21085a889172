import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { useJobActions } from '@/hooks/useJobs';
import { useStack } from '@/hooks/useStack';
import { CameraPage } from '@/screens/camera/CameraPage';
import { OverlayButton } from '@/screens/camera/OverlayButton';
import { feelSuccess } from '@/utils/haptics';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function ScannerScreen(): ReactElement {
  const stack = useStack();
  const { enqueueJob } = useJobActions();
  const [isSheetOpen, setSheetOpen] = useState(false);

  function lookUpProduct(code: string): void {
    // The camera emits a code many times per second, including during the exit transition.
    if (!stack.isFocused()) return;
    feelSuccess();
    setSheetOpen(false);
    enqueueJob({ kind: 'barcode', code });
    stack.replace('Product', { code });
  }

  function handleScan({ data }: BarcodeScanningResult): void {
    if (!isSheetOpen) lookUpProduct(data);
  }

  const manualEntryAction = {
    label: 'Type the digits',
    icon: 'keypad-outline',
    onPress: () => setSheetOpen(true),
  } as const;

  return (
    <>
      <CameraPage
        title="Scan a barcode"
        hint="Point at the barcode"
        guideHeight={190}
        cameraProps={{ barcodeScannerSettings: SCANNER_SETTINGS, onBarcodeScanned: handleScan }}
        fallback={<Button {...manualEntryAction} variant="tinted" />}
      >
        <OverlayButton {...manualEntryAction} isLabelVisible />
      </CameraPage>
      {isSheetOpen && (
        <BarcodeEntrySheet onSubmit={lookUpProduct} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
