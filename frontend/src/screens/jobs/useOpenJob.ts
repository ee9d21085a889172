import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import type { MealAddition } from '@/types/entries';
import type { Job, JobOf } from '@/types/jobs';
import { inBackground } from '@/utils/background';

/** Returns a callback that navigates to the screen that shows a job's result. */
export function useOpenJob(): (job: Job) => void {
  const stack = useStack();
  const { photos } = useRuntime().assistant;

  async function openPhotoJob({ photoUri, createdAt }: JobOf<'photo'>): Promise<void> {
    const entry = await photos.findMeal(photoUri);
    // After a double tap, the first call has already navigated away.
    if (!stack.isFocused()) return;
    // `entry` is null when the app was closed before the meal was saved.
    const addition: MealAddition = { items: [], source: 'photo', photoUri };
    stack.navigate('MealForm', entry ? { entry } : { at: createdAt, addition });
    stack.navigate('PhotoReview', { photoUri });
  }

  return (job) => {
    switch (job.kind) {
      case 'photo':
        return inBackground(openPhotoJob(job));
      case 'barcode':
        return stack.navigate('Product', { code: job.code });
      case 'chat':
        return stack.navigate('Chat');
      case 'weeklyReport':
        return stack.navigate('WeeklyReport', { week: job.week });
    }
  };
}
