import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import killProcessTree from 'tree-kill';
import { localEnvironment } from './localStack';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export type ChildProcessHandle = { exitCode: Promise<number>; stop: () => Promise<void> };
type ChildProcessOptions = { cwd: string; env?: Record<string, string>; logFile?: string };

const runningProcesses = new Set<ChildProcessHandle>();
let isShuttingDown = false;

/** Starts `command` in its own process group, so that Ctrl-C reaches it once, through `stop`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: ChildProcessOptions,
): ChildProcessHandle {
  if (isShuttingDown) throw new Error(`${command} cannot start during shutdown.`);
  const output = options.logFile ? openSync(options.logFile, 'w') : 'inherit';
  const child = spawn(command, commandArguments, {
    cwd: options.cwd,
    env: { ...process.env, ...localEnvironment, ...options.env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  const handle: ChildProcessHandle = {
    exitCode: once(child, 'exit')
      .then(() => child.exitCode ?? 1)
      .catch((error: Error) => {
        console.error(`${command} did not start (${error.message}). README.md lists the prerequisites.`);
        return 1;
      })
      .finally(() => runningProcesses.delete(handle)),
    stop: async () => {
      const { pid } = child;
      if (pid === undefined || !runningProcesses.has(handle)) return;
      process.kill(-pid, 'SIGINT');
      // The Firebase CLI waits for running functions, and its Firestore emulator is in another process group.
      const timer = setTimeout(() => killProcessTree(pid, 'SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      await handle.exitCode;
      clearTimeout(timer);
    },
  };
  runningProcesses.add(handle);
  return handle;
}

/** Resolves when `isReady` returns true. Rejects if `child` exits first or the startup timeout passes. */
export async function waitUntilReady(
  name: string,
  child: ChildProcessHandle,
  isReady: () => Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady().catch(() => false))) {
    if (!runningProcesses.has(child)) throw new Error(`${name} exited during startup.`);
    if (Date.now() > deadlineMs) throw new Error(`${name} did not start within ${STARTUP_TIMEOUT_MS} ms.`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Runs `task`, then stops every child process and exits with its code. A signal or an error does the same. */
export function runSupervised(task: () => Promise<number>): void {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  void Promise.race([task(), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      isShuttingDown = true;
      await Promise.all([...runningProcesses].map((child) => child.stop()));
      process.exit(exitCode);
    });
}
