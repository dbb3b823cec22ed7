import { serveBrowserBuild } from './browserBuild';
import { runSupervised, startProcess } from './childProcesses';
import { startEmulators } from './emulators';
import { ROOT_DIRECTORY } from './localStack';

runSupervised(async () => {
  await Promise.all([startEmulators({ host: '127.0.0.1' }), serveBrowserBuild()]);
  const jestExitCode = await startProcess('jest', [], { cwd: ROOT_DIRECTORY }).exitCode;
  const playwrightExitCode = await startProcess('playwright', ['test'], { cwd: ROOT_DIRECTORY }).exitCode;
  return jestExitCode || playwrightExitCode;
});
