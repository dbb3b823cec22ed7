import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const APP_OUTPUT_DIRECTORY = 'build/app';
const BUNDLES = [
  { name: 'iOS', directory: `${APP_OUTPUT_DIRECTORY}/_expo/static/js/ios`, requiredModule: 'src/App.tsx' },
  { name: 'Android', directory: `${APP_OUTPUT_DIRECTORY}/_expo/static/js/android`, requiredModule: 'src/App.tsx' },
  { name: 'Functions', directory: 'functions/dist', requiredModule: 'src/createFunctions.ts' },
];

function runCommand(command: string, commandArguments: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit', env });
}

/** Returns the project's own modules that the source maps in `directory` list. */
function listProjectModules(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => (JSON.parse(readFileSync(path.join(directory, file), 'utf8')) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules/'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runCommand('expo', [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  APP_OUTPUT_DIRECTORY,
  ...bytecodeArguments,
]);
runCommand('npm', ['run', 'functions:build', '--', '--without-catalog']);

for (const { name, directory, requiredModule } of BUNDLES) {
  const modules = listProjectModules(path.join(ROOT_DIRECTORY, directory));
  const developmentModules = modules.filter((source) => /(^|\/)(dev|testing)\//.test(source));
  if (!modules.some((source) => source.endsWith(requiredModule)))
    throw new Error(`The source maps in ${directory} do not list ${requiredModule}.`);
  if (developmentModules.length > 0) throw new Error(`The ${name} bundle holds ${developmentModules.join(', ')}.`);
  console.log(`${name} bundle: ${modules.length} project modules, none from dev/`);
}
