import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import functionsManifest from '../functions/package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const CATALOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/catalog');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/dist');

/** Returns the registry packages of the functions, pinned to the versions that the tests ran against. */
async function readLockedDependencies(): Promise<Record<string, string>> {
  const lockFile = await readFile(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockFile) as { packages: Record<string, { version?: string }> };
  return Object.fromEntries(
    Object.keys(functionsManifest.dependencies).flatMap((name) => {
      // A workspace link has no version. A deployed function cannot see the workspace, so it is bundled.
      const version = (packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;
      return version ? [[name, version]] : [];
    }),
  );
}

async function buildFunctions(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'without-catalog': { type: 'boolean' } } });
  const includesCatalog = !options['without-catalog'];
  if (includesCatalog && !existsSync(CATALOG_DIRECTORY)) {
    throw new Error('functions/catalog is missing. Run `npm run catalog:build` first, or pass --without-catalog.');
  }

  const dependencies = await readLockedDependencies();
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'functions/src/index.ts')],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    sourcemap: true,
    sourcesContent: false,
    external: Object.keys(dependencies),
  });
  const manifest = {
    name: 'gallwise-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));
  if (includesCatalog) await cp(CATALOG_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'catalog'), { recursive: true });
  console.log(`Built functions/dist ${includesCatalog ? 'with' : 'without'} the catalog.`);
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
