import type { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { useJobActions } from '@/hooks/useJobs';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { useTask } from '@/hooks/useTask';
import { CameraPage } from '@/screens/camera/CameraPage';
import { OverlayButton } from '@/screens/camera/OverlayButton';

import { ShutterButton } from './ShutterButton';
import { ThumbnailList } from './ThumbnailList';
import { useRecentPhotos } from './useRecentPhotos';

const PHOTO_FAILED =
  'That photo could not be read or saved. Try another, and check that your phone has free space.';
const LIBRARY_DENIED = 'Recent photos need photo access, which you can allow in Settings.';

export function TakePhotoScreen(): ReactElement {
  const stack = useStack();
  const { ports, assistant } = useRuntime();
  const { enqueueJob } = useJobActions();
  const { addToMeal } = useMealFormNavigation();
  const recentPhotos = useRecentPhotos();
  const saveTask = useTask();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setCameraReady] = useState(false);

  function submitPhoto(getSourceUri: () => Promise<string | null>): void {
    saveTask.start(async () => {
      const sourceUri = await getSourceUri();
      if (!sourceUri) return;
      const photoUri = await assistant.photos.savePhoto(sourceUri);
      if (!stack.isFocused()) return;
      enqueueJob({ kind: 'photo', photoUri });
      // The photo is attached before the analysis, so a failed request cannot lose it.
      addToMeal({ items: [], source: 'photo', photoUri });
      stack.navigate('PhotoReview', { photoUri });
    });
  }

  async function capturePhoto(): Promise<string | null> {
    const picture = await cameraRef.current?.takePictureAsync();
    return picture?.uri ?? null;
  }

  const errorNotice = !!saveTask.error && <Notice tone="red" message={PHOTO_FAILED} />;
  const thumbnails = recentPhotos.uris && (
    <ThumbnailList uris={recentPhotos.uris} onSelect={(uri) => submitPhoto(async () => uri)} />
  );
  const pickerAction = {
    label: 'Choose from library',
    icon: 'images-outline',
    onPress: () => submitPhoto(ports.photos.pickPhoto),
  } as const;

  return (
    <CameraPage
      title="Meal photo"
      hint="Fit in the whole plate"
      guideHeight={326}
      cameraRef={cameraRef}
      cameraProps={{ onCameraReady: () => setCameraReady(true) }}
      fallback={
        <>
          {errorNotice}
          {thumbnails}
          <Button {...pickerAction} variant="tinted" busy={saveTask.isRunning} />
        </>
      }
    >
      {errorNotice}
      {recentPhotos.isPermissionDenied && <Notice tone="neutral" message={LIBRARY_DENIED} />}
      {thumbnails}
      <Row>
        <Column grow>
          <OverlayButton {...pickerAction} />
        </Column>
        <ShutterButton
          busy={saveTask.isRunning}
          disabled={!isCameraReady}
          onPress={() => submitPhoto(capturePhoto)}
        />
        <Column grow>
          {!recentPhotos.uris && (
            <OverlayButton
              label="Show recent photos"
              icon="time-outline"
              onPress={recentPhotos.requestPermission}
            />
          )}
        </Column>
      </Row>
    </CameraPage>
  );
}
