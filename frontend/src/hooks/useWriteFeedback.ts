import { feelSuccess } from '@/utils/haptics';

import { useRuntime } from './useRuntime';

/** Returns a function that plays a haptic when `write` resolves, or shows a snackbar if it rejects. */
export function useWriteFeedback(): (write: Promise<void>) => void {
  const { showSaveError } = useRuntime().snacks.getState();
  return (write) => void write.then(feelSuccess, showSaveError);
}
