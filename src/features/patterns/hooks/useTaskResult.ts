import type { Task } from '@gallwise/core';
import { useEffect, useState } from 'react';
import { runTaskInSlices } from '@/stores/analysisScheduler';

/** `result` is that of the last completed task; `isCurrent` says whether it came from the present `createTask`. */
type TaskResult<Result> = { result: Result | null; isCurrent: boolean };

/** Runs a task in time slices whenever the memoized `createTask` changes. */
export function useTaskResult<Result extends object>(createTask: () => Task<Result>): TaskResult<Result> {
  const [completed, setCompleted] = useState<{ result: Result; createTask: typeof createTask } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void runTaskInSlices(createTask(), controller.signal).then(
      (result) => result && setCompleted({ result, createTask }),
    );
    return () => controller.abort();
  }, [createTask]);
  return { result: completed?.result ?? null, isCurrent: completed?.createTask === createTask };
}
