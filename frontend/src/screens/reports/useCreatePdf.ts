import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import { shareReport } from '@/services/report/shareReport';
import type { DayRange } from '@/types/time';

interface PdfTask {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
  createPdf(range: DayRange): void;
}

export function useCreatePdf(): PdfTask {
  const runtime = useRuntime();
  const { isRunning, progress, error, start } = useTask();
  const abortController = useRef<AbortController>(null);

  // Aborts on blur, so that the share sheet never opens over another screen.
  useFocusEffect(
    useCallback(() => {
      return () => abortController.current?.abort();
    }, [])
  );

  function createPdf(range: DayRange): void {
    start((onProgress) => {
      abortController.current = new AbortController();
      return shareReport(runtime, range, { signal: abortController.current.signal, onProgress });
    });
  }

  return { isRunning, progress, hasFailed: error !== null, createPdf };
}
