import { SAVE_FAILED } from '@/config/messages';
import { feelSuccess } from '@/utils/haptics';

import { useRuntime } from './useRuntime';

/** Returns a function that plays a haptic when `write` resolves, or shows a snackbar if it rejects. */
export function useWriteFeedback(): (write: Promise<void>) => void {
  const { snacks } = useRuntime();
  const showFailure = (): void => snacks.getState().show({ message: SAVE_FAILED });
  return (write) => void write.then(feelSuccess, showFailure);
}
