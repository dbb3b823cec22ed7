/** Settles like `promise`, or rejects with the reason of `signal` if that aborts first. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithReason = (): void => reject(signal.reason as Error);
    if (signal.aborted) rejectWithReason();
    signal.addEventListener('abort', rejectWithReason);
    promise.finally(() => signal.removeEventListener('abort', rejectWithReason)).then(resolve, reject);
  });
}
