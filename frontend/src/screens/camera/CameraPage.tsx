import { CameraView, type CameraViewProps } from 'expo-camera';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useJobPreconditions } from '@/hooks/useJobs';
import { THEMES } from '@/theme';

import { CameraOverlay, type CameraOverlayProps } from './CameraOverlay';
import { CameraUnavailable } from './CameraUnavailable';

interface CameraPageProps extends Omit<CameraOverlayProps, 'isTorchOn' | 'onToggleTorch'> {
  cameraRef?: Ref<CameraView>;
  cameraProps?: CameraViewProps;
  /** Controls that provide the same input without a camera. */
  fallback: ReactNode;
}

/** A full-screen camera preview with its controls, or a page that explains why there is none. */
export function CameraPage({
  cameraRef,
  cameraProps,
  fallback,
  children,
  ...overlayProps
}: CameraPageProps): ReactElement {
  const { isApiConfigured } = useJobPreconditions();
  const permission = useCameraPermission(isApiConfigured);
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasMountError, setMountError] = useState(false);
  const { title } = overlayProps;

  if (!isApiConfigured) return <CameraUnavailable title={title} reason="notConfigured" />;
  if (permission === 'denied' || hasMountError) {
    return (
      <CameraUnavailable title={title} reason={permission === 'denied' ? 'denied' : 'mountError'}>
        {fallback}
      </CameraUnavailable>
    );
  }
  return (
    <View style={styles.page}>
      {permission === 'granted' && (
        <CameraView
          {...cameraProps}
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onMountError={() => setMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CameraOverlay
        {...overlayProps}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setTorchOn(!isTorchOn)}
      >
        {permission === 'granted' && children}
      </CameraOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: THEMES.dark.colors.page },
});
