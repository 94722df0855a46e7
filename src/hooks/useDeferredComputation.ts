import { startTransition, useEffect, useState } from 'react';

import type { Computation } from '../domain/computation/Computation';

/** About one frame: the longest that a touch waits for the JavaScript thread. */
const TIME_SLICE_MS = 16;

/**
 * Runs a computation in time slices, starting after the next paint, and restarts it when the
 * memoised `startComputation` changes. While `isPending`, `result` is the previous result.
 */
export function useDeferredComputation<Result>(startComputation: () => Computation<Result>) {
  const [completed, setCompleted] = useState<{ source: unknown; result: Result }>();

  useEffect(() => {
    const computation = startComputation();
    let timeoutId: ReturnType<typeof setTimeout>;

    function runTimeSlice() {
      const deadlineMs = Date.now() + TIME_SLICE_MS;
      let step = computation.next();
      while (!step.done && Date.now() < deadlineMs) step = computation.next();
      if (!step.done) return scheduleTimeSlice();
      const result = step.value;
      startTransition(() => setCompleted({ source: startComputation, result }));
    }

    function scheduleTimeSlice() {
      timeoutId = setTimeout(runTimeSlice, 0);
    }

    const frameId = requestAnimationFrame(scheduleTimeSlice);
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, [startComputation]);

  return { result: completed?.result, isPending: completed?.source !== startComputation };
}
