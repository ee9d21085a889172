import type { Work } from '@/types/work';

const SLICE_MS = 8;

/** For follow-up work that nobody waits for, and that the next change will try again. */
export function inBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn('Background work failed', error));
}

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Runs long work in slices short enough that taps and animation go on. */
export async function runInSlices<Result>(work: Work<Result>): Promise<Result> {
  let sliceStart = performance.now();
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceStart > SLICE_MS) {
      await letScreenDraw();
      sliceStart = performance.now();
    }
  }
}
