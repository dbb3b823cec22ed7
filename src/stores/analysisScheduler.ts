import type { Task } from '@gallwise/core';
import { yieldToEventLoop } from '@/services/storage/timeSlicer';

/** Half of a 60 Hz frame. */
const TIME_SLICE_MS = 8;

/**
 * Runs `task` in time slices, each in its own macrotask, so that rendering and input proceed between them.
 * No work runs in the caller's macrotask. Resolves to null once `signal` has aborted.
 */
export async function runTaskInSlices<Result>(task: Task<Result>, signal?: AbortSignal): Promise<Result | null> {
  while (!signal?.aborted) {
    await yieldToEventLoop();
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    while (!signal?.aborted && performance.now() < deadlineMs) {
      const step = task.next();
      if (step.done) return step.value;
    }
  }
  return null;
}
