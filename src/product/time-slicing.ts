/** The part of the services' clock that fetching uses. */
export interface TimerClock {
  getElapsedMs(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/** A computation that yields wherever it can be suspended. No step takes more than a few ms. */
export type Task<Result> = Generator<void, Result, void>;

/** With the step that overruns it, a slice stays well under the 50 ms that would delay a cue. */
const SLICE_MS = 12;

/** Runs `task`, and lets timers and input run between slices. Stops once `signal` is aborted. */
export async function runInSlices<Result>(
  task: Task<Result>,
  clock: TimerClock,
  signal: Pick<AbortSignal, "aborted">,
): Promise<Result> {
  while (!signal.aborted) {
    const sliceEndMs = clock.getElapsedMs() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (clock.getElapsedMs() < sliceEndMs);
    await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
  }
  throw new Error("The task's signal was aborted");
}

/** Runs `task` without a pause, for callers that have no user interface to block. */
export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
