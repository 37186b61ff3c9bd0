/** A long computation, split into short steps. It yields its progress, from 0 to 1, after each. */
export type IncrementalTask<Result> = Generator<number, Result>;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
