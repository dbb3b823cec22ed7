import path from 'node:path';
import { parseArgs } from 'node:util';
import { TEST_LOGIN } from '../stack';
import { copyVendorFiles } from './browserBuild';
import { runSupervised, startProcess, waitUntilReady } from './childProcesses';
import { EMULATOR_LOG_FILE, startEmulators } from './emulators';
import { DEV_DIRECTORY, localStack } from './localStack';
import { createTestAccount } from './testAccounts';

runSupervised(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, 'emulators-only': { type: 'boolean' } },
  });

  console.log(`Starting the Firebase emulators (log: ${path.relative('.', EMULATOR_LOG_FILE)})`);
  const emulators = await startEmulators({
    host: options.lan ? '0.0.0.0' : '127.0.0.1',
    dataDirectory: path.join(DEV_DIRECTORY, '.data', localStack.projectId),
  });
  await createTestAccount(TEST_LOGIN.email).catch((error: Error) => {
    if (!error.message.includes('EMAIL_EXISTS')) throw error;
  });
  if (options['emulators-only']) {
    console.log('The emulators are running. Ctrl-C stops them.');
    return emulators.exitCode;
  }

  await copyVendorFiles();
  const bundler = startProcess(
    'expo',
    ['start', '--dev-client', options.lan ? '--lan' : '--localhost', '--port', String(localStack.ports.app)],
    // Metro binds to `localhost`, which must resolve to the address in `localStack.appUrl`.
    { cwd: DEV_DIRECTORY, env: { NODE_OPTIONS: '--dns-result-order=ipv4first' } },
  );
  await waitUntilReady('Expo', bundler, async () => (await fetch(localStack.appUrl)).ok);
  console.log(`
  Gallwise is running at ${localStack.appUrl}
  Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Ctrl-C stops the app and the emulators.
`);
  return Promise.race([emulators.exitCode, bundler.exitCode]);
});
