/** A long computation, which yields wherever it may be paused to let the screen draw. */
export type Work<Result> = Generator<void, Result, void>;
