/** Half of a 60 Hz frame. */
export const SLICE_DURATION_MS = 8;

/** Returns a function to await between units of long work. It lets the screen render once a slice has elapsed. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
