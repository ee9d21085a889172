import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { useJob, useJobActions, useJobStatus } from '@/hooks/useJobs';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useStack } from '@/hooks/useStack';
import { OverlayButton } from '@/screens/camera/OverlayButton';
import { JobNotice } from '@/screens/jobs/JobNotice';
import { PhotoFrame } from '@/screens/mealPhoto/PhotoFrame';
import { usePhotoSource } from '@/screens/mealPhoto/usePhotoSource';
import { ConsentSheet } from '@/screens/sharing/ConsentSheet';

import { AnalysisReview } from './AnalysisReview';
import { useLastDefined } from './useLastDefined';

export function PhotoReviewScreen({
  route,
}: StaticScreenProps<{ photoUri: string }>): ReactElement {
  const { photoUri } = route.params;
  const stack = useStack();
  const { removeJob } = useJobActions();
  const { openFoodSearch } = useMealFormNavigation();
  const queuedJob = useJob({ kind: 'photo', photoUri });
  // The job is removed as the screen closes, and its content must stay for the exit transition.
  const job = useLastDefined(queuedJob);
  const status = useJobStatus(job);
  const source = usePhotoSource(photoUri);

  function retakePhoto(): void {
    stack.replace('TakePhoto');
    if (job) removeJob(job.id);
  }

  const photo = (
    <PhotoFrame source={source}>
      <OverlayButton icon="camera-outline" label="Retake the photo" onPress={retakePhoto} />
    </PhotoFrame>
  );
  if (status === 'completed' && job?.result?.items.length) {
    return <AnalysisReview job={job} analysis={job.result} photo={photo} />;
  }

  const isResultEmpty = status === 'completed';

  function handleManualEntry(): void {
    if (job && isResultEmpty) removeJob(job.id);
    openFoodSearch();
  }

  function handleConsentAnswer(hasAgreed: boolean): void {
    if (hasAgreed || !job) return;
    removeJob(job.id);
    stack.goBack();
  }

  return (
    <Page
      title="Photo analysis"
      footer={
        <Button
          label="Add foods by hand"
          variant={status === 'pending' ? 'tinted' : 'primary'}
          onPress={handleManualEntry}
        />
      }
    >
      {photo}
      {job && <JobNotice job={job} />}
      {isResultEmpty ? (
        <Notice
          tone="amber"
          title="No food was found in this photo"
          message="It works best from above, in good light, with the whole plate in view."
          actions={[{ label: 'Try another photo', onPress: retakePhoto }]}
        />
      ) : (
        <Text variant="note" color="secondary">
          There is no need to wait. The photo stays with your meal: save it now, and any foods that
          are found will be on Today for you to check.
        </Text>
      )}
      {queuedJob && status === 'needsConsent' && (
        <ConsentSheet purpose="photo" onAnswer={handleConsentAnswer} />
      )}
    </Page>
  );
}
