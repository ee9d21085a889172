import { useState } from 'react';

import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import { DiaryFileError, FILE_ERROR_MESSAGES } from '@/rules/diaryFile/fileErrors';
import { previewRestore, restoreDiary } from '@/store/yourData/restoreDiary';
import type { RestorePlan } from '@/types/diaryFile';
import { feelSuccess } from '@/utils/haptics';

type RestoreStep =
  | { name: 'choose' }
  | { name: 'review'; fileName: string; plan: RestorePlan }
  | { name: 'done'; entryCount: number };

interface RestoreFlow {
  step: RestoreStep;
  /** From 0 to 1 while a task runs, otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  chooseFile(): void;
  confirmRestore(plan: RestorePlan): void;
}

function getErrorMessage(error: unknown, step: RestoreStep): string {
  if (error instanceof DiaryFileError) return error.message;
  return step.name === 'choose' ? FILE_ERROR_MESSAGES.unreadable : SAVE_FAILED;
}

export function useRestore(): RestoreFlow {
  const runtime = useRuntime();
  const task = useTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });

  function chooseFile(): void {
    task.start(async (onProgress) => {
      setStep({ name: 'choose' });
      const file = await runtime.ports.files.pick();
      if (!file) return;
      const plan = await previewRestore(runtime, file, onProgress);
      setStep({ name: 'review', fileName: file.name, plan });
    });
  }

  function confirmRestore(plan: RestorePlan): void {
    task.start(async (onProgress) => {
      await restoreDiary(runtime, plan, onProgress);
      feelSuccess();
      setStep({ name: 'done', entryCount: plan.additions.entries.length });
    });
  }

  return {
    step,
    progress: task.isRunning ? task.progress : null,
    errorMessage: task.error ? getErrorMessage(task.error, step) : null,
    chooseFile,
    confirmRestore,
  };
}
