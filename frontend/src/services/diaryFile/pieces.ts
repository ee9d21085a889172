import type { OnProgress } from '@/types/diaryFile';
import { letScreenDraw } from '@/utils/background';

export function piecesOf<Value>(values: Value[], size: number): Value[][] {
  const length = Math.ceil(values.length / size);
  return Array.from({ length }, (_, index) => values.slice(index * size, (index + 1) * size));
}

export async function runSteps(
  steps: (() => Promise<unknown>)[],
  onProgress: OnProgress
): Promise<void> {
  for (const [index, step] of steps.entries()) {
    await step();
    onProgress((index + 1) / steps.length);
    await letScreenDraw();
  }
}

/** For a stage that takes the whole task from one share to another. */
export function stage(onProgress: OnProgress, from: number, to: number): OnProgress {
  return (share) => onProgress(from + share * (to - from));
}
