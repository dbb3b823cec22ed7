import { setTimeout as delay } from 'node:timers/promises';
import { execa } from 'execa';
import { localEnvironment } from './localStack';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export type ChildProcessHandle = { exitCode: Promise<number>; stop: () => Promise<void> };
type ChildProcessOptions = { cwd: string; env?: Record<string, string>; logFile?: string };

const runningProcesses = new Set<ChildProcessHandle>();

/** Starts `command` in its own process group, so that Ctrl-C reaches it once, through `stop`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: ChildProcessOptions,
): ChildProcessHandle {
  const output = options.logFile ? ({ file: options.logFile, append: true } as const) : 'inherit';
  const child = execa(command, commandArguments, {
    cwd: options.cwd,
    env: { ...localEnvironment, ...options.env },
    stdio: ['ignore', output, output],
    buffer: false,
    detached: true,
    preferLocal: true,
    reject: false,
    killSignal: 'SIGINT',
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
  });
  const handle: ChildProcessHandle = {
    exitCode: child.then((result) => {
      runningProcesses.delete(handle);
      if (result.code === 'ENOENT') console.error(`${command} is not on PATH. README.md lists the prerequisites.`);
      return result.exitCode ?? 1;
    }),
    stop: async () => {
      child.kill();
      await handle.exitCode;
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
      await Promise.all([...runningProcesses].map((child) => child.stop()));
      process.exit(exitCode);
    });
}
