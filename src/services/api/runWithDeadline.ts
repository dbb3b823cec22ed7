import { ApiError } from './ApiClient';

/** Runs `task` and rejects with `timeout` after `timeoutMs` or `cancelled` on `signal`, even if `task` ignores its own signal. */
export function runWithDeadline<Result>(
  { signal, timeoutMs }: { signal?: AbortSignal; timeoutMs: number },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => abortTask(new ApiError('timeout', `No reply within ${timeoutMs} ms.`)), timeoutMs);

    function releaseResources(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelTask);
    }
    function abortTask(error: ApiError): void {
      releaseResources();
      reject(error);
      controller.abort();
    }
    function cancelTask(): void {
      abortTask(new ApiError('cancelled', 'The request was cancelled.'));
    }

    if (signal?.aborted) return cancelTask();
    signal?.addEventListener('abort', cancelTask);
    task(controller.signal).finally(releaseResources).then(resolve, reject);
  });
}
