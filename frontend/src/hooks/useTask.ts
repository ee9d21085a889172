import { useRef, useState } from 'react';

import type { OnProgress } from '@/types/diaryFile';

const PROGRESS_STEPS = 50;

interface Task {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  /** Why the last run failed. */
  error: unknown;
  /** Does nothing while a run is under way, so a double tap runs once. */
  start(work: (onProgress: OnProgress) => Promise<void>): void;
}

/** Work that the user starts and waits for. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isBusy = useRef(false);
  return {
    isRunning: progress !== null,
    progress: progress ?? 0,
    error,
    start(work) {
      if (isBusy.current) return;
      isBusy.current = true;
      setError(null);
      setProgress(0);
      void work((share) => setProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS))
        .catch(setError)
        .finally(() => {
          isBusy.current = false;
          setProgress(null);
        });
    },
  };
}
