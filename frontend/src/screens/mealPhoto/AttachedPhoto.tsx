import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/base/Button';
import { useJob, useJobActions, useJobStatus } from '@/hooks/useJobs';
import { usePremiumGate } from '@/hooks/usePremium';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { OverlayButton } from '@/screens/camera/OverlayButton';
import { JobNotice } from '@/screens/jobs/JobNotice';
import { inBackground } from '@/utils/background';

import { PhotoFrame } from './PhotoFrame';
import { usePhotoSource } from './usePhotoSource';

interface AttachedPhotoProps {
  photoUri: string;
  isAnalysed: boolean;
  onRemove(): void;
}

/** Shows a meal's photo on the meal form, with the status of its analysis job. */
export function AttachedPhoto({
  photoUri,
  isAnalysed,
  onRemove,
}: AttachedPhotoProps): ReactElement {
  const stack = useStack();
  const { photos } = useRuntime().assistant;
  const { enqueueJob, removeJob } = useJobActions();
  const job = useJob({ kind: 'photo', photoUri });
  const status = useJobStatus(job);
  const source = usePhotoSource(photoUri);
  const runIfPremium = usePremiumGate('photo');
  const canAnalyse = !job && !isAnalysed && Boolean(source);

  useEffect(() => {
    return () => inBackground(photos.cancelOrphanedJob(photoUri));
  }, [photos, photoUri]);

  function openReview(): void {
    if (!job) enqueueJob({ kind: 'photo', photoUri });
    stack.navigate('PhotoReview', { photoUri });
  }

  function handleRemove(): void {
    if (job) removeJob(job.id);
    onRemove();
  }

  return (
    <>
      <PhotoFrame source={source}>
        <OverlayButton icon="close" label="Remove the photo" onPress={handleRemove} />
      </PhotoFrame>
      {job && <JobNotice job={job} />}
      {(status === 'completed' || canAnalyse) && (
        <Button
          label={canAnalyse ? 'Find the foods in this photo' : 'Review the foods found'}
          icon="sparkles-outline"
          variant="tinted"
          onPress={() => runIfPremium(openReview)}
        />
      )}
    </>
  );
}
