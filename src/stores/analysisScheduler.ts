import type { Task } from '@gallwise/core';

/** Half of a 60 Hz frame. */
const TIME_SLICE_MS = 8;

/**
 * Runs `task` in time slices, each in its own macrotask, so that rendering and input proceed between them.
 * No work runs in the caller's macrotask. Resolves to null once `signal` has aborted.
 */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  startDelayMs = 0,
): Promise<Result | null> {
  for (let delayMs = startDelayMs; ; delayMs = 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal.aborted) return null;
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}
