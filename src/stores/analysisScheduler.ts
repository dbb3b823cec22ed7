import type { Task } from '@gallwise/core';
import { SLICE_DURATION_MS, yieldToEventLoop } from '@/services/storage/timeSlicer';

/**
 * Runs `task` in time slices, each in its own macrotask, so that rendering and input proceed between them.
 * No work runs in the caller's macrotask. Resolves to null once `signal` has aborted.
 */
export async function runTaskInSlices<Result>(task: Task<Result>, signal?: AbortSignal): Promise<Result | null> {
  while (!signal?.aborted) {
    await yieldToEventLoop();
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    while (!signal?.aborted && performance.now() < deadlineMs) {
      const step = task.next();
      if (step.done) return step.value;
    }
  }
  return null;
}
