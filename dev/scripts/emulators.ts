import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import functionsManifest from '../../functions/package.json';
import { describeStack } from '../stack';
import { startProcess, waitUntilReady, type ChildProcessHandle } from './childProcesses';
import { DEV_DIRECTORY, GENERATED_DIRECTORY, localStack, ROOT_DIRECTORY } from './localStack';

export const EMULATOR_LOG_FILE = path.join(GENERATED_DIRECTORY, 'emulators.log');

/** Outside `GENERATED_DIRECTORY`, because the emulator does not watch a path that contains a dot directory. */
const PROJECT_DIRECTORY = path.join(DEV_DIRECTORY, 'build', localStack.projectId);

type EmulatorOptions = {
  /** Address on which the emulators listen. */
  host: string;
  /** Directory in which accounts, documents and photos persist. Without it, each run starts empty. */
  dataDirectory?: string;
};

/** Bundles the dev entry point of the functions, and again whenever a source file changes. */
async function bundleFunctions(): Promise<void> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'functions');
  const { '@gallwise/core': coreVersion, ...dependencies } = functionsManifest.dependencies;
  const buildContext = await createBuildContext({
    entryPoints: [path.join(DEV_DIRECTORY, 'functions/index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
  });
  await buildContext.rebuild();
  await buildContext.watch();
  const manifest = { main: 'index.js', engines: { node: '22' }, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));
}

/** Names no rules file: the functions use the Admin SDK, and the rules tests load firestore.rules themselves. */
async function writeFirebaseConfiguration(host: string): Promise<void> {
  const { app, firestoreWebsocket, firestore, ...otherPorts } = localStack.ports;
  const configuration = {
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(Object.entries(otherPorts).map(([name, port]) => [name, { host, port }])),
      firestore: { host, port: firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(PROJECT_DIRECTORY, 'firebase.json'), JSON.stringify(configuration));
}

/** Returns the address at which clients, phones included, reach a server that listens on `host`. */
function getReachableHostname(host: string): string {
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}

/** Starts the Auth, Firestore and Functions emulators and resolves when they accept requests. */
export async function startEmulators({ host, dataDirectory }: EmulatorOptions): Promise<ChildProcessHandle> {
  const temporaryDataDirectory = path.join(GENERATED_DIRECTORY, 'data');
  await rm(temporaryDataDirectory, { recursive: true, force: true });
  for (const directory of [GENERATED_DIRECTORY, PROJECT_DIRECTORY]) await mkdir(directory, { recursive: true });
  await Promise.all([bundleFunctions(), writeFirebaseConfiguration(host)]);

  const commandArguments = ['emulators:start', '--only', 'auth,firestore,functions', '--project', localStack.projectId];
  if (dataDirectory) {
    const exportDirectory = path.join(dataDirectory, 'emulators');
    await mkdir(exportDirectory, { recursive: true });
    commandArguments.push('--import', exportDirectory, '--export-on-exit');
  }
  const emulators = startProcess('firebase', commandArguments, {
    cwd: PROJECT_DIRECTORY,
    logFile: EMULATOR_LOG_FILE,
    env: {
      DEV_FUNCTIONS_URL: describeStack(getReachableHostname(host), localStack.ports.app).functionsUrl,
      DEV_ROOT_DIRECTORY: ROOT_DIRECTORY,
      DEV_DATA_DIRECTORY: dataDirectory ?? temporaryDataDirectory,
    },
  });
  await waitUntilReady(`The Firebase CLI (log: ${EMULATOR_LOG_FILE})`, emulators, async () =>
    (await readFile(EMULATOR_LOG_FILE, 'utf8')).includes('All emulators ready'),
  );
  return emulators;
}
