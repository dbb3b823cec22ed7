/** A computation that yields after each short unit of work, so that a caller can spread it over several frames. */
export type Task<Result> = Generator<void, Result, void>;

/** Records that a task processes between two yields. */
export const TASK_BATCH_SIZE = 128;

/** Runs `task` to completion synchronously. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
