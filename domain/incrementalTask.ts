import type { Clock } from './clock';

/** With steps of up to 10 ms, one slice stays well under the 50 ms at which input feels late. */
const TIME_SLICE_MS = 12;

/** A long computation, split into short steps. It yields its progress, from 0 to 1, after each. */
export type IncrementalTask<Result> = Generator<number, Result>;

interface TimeSliceOptions {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` without blocking input or rendering. Rejects once `signal` is aborted. */
export async function runInTimeSlices<Result>(
  task: IncrementalTask<Result>,
  clock: Clock,
  { signal, onProgress }: TimeSliceOptions = {},
): Promise<Result> {
  let sliceStartMs = clock.getMonotonicMs();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicMs();
    }
  }
  throw new Error('signal was aborted before the task completed');
}
