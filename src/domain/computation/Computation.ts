/** Long-running work that yields wherever it may be paused. */
export type Computation<Result> = Generator<void, Result, void>;

export function runComputation<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}
