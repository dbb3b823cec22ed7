import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildCatalog, type BuildOptions, type BuildSummary } from './catalog/buildCatalog';

const USAGE =
  'Usage: npm run catalog:build -- <path or URL of the export> [--countries united-states,ireland] [--output <directory>]';
const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../functions/catalog');

const formatCount = (count: number): string => count.toLocaleString('en-US');

function createProgressPrinter(): BuildOptions['onProgress'] {
  const { isTTY } = process.stderr;
  let lastPrintTimeMs = performance.now();
  return ({ phase, fraction, rowCount }) => {
    const isComplete = phase === 'writing' && fraction === 1;
    if (!isComplete && performance.now() - lastPrintTimeMs < (isTTY ? 200 : 5000)) return;
    lastPrintTimeMs = performance.now();
    const percent = fraction === null ? '' : ` ${Math.floor(fraction * 100)}%`;
    const text = `${phase === 'reading' ? 'Reading' : 'Writing'}${percent} (${formatCount(rowCount)} rows)`;
    process.stderr.write(isTTY && !isComplete ? `${text.padEnd(40)}\r` : `${text}\n`);
  };
}

function printSummary(summary: BuildSummary, outputDirectory: string): void {
  const megabytes = (summary.shardByteCount / 1e6).toFixed(1);
  console.log(`Wrote ${formatCount(summary.productCount)} products (${megabytes} MB) to ${outputDirectory}`);
  for (const [cause, count] of Object.entries(summary.skippedCounts).sort()) {
    console.log(`Skipped ${formatCount(count)}: ${cause}`);
  }
  if (summary.invalidFigureCount > 0) {
    console.log(`Kept ${formatCount(summary.invalidFigureCount)} without an impossible fat or serving figure`);
  }
}

async function runBuild(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { countries: { type: 'string' }, output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } },
  });
  const [source, ...otherSources] = positionals;
  if (!source || otherSources.length > 0) throw new Error(USAGE);
  const countryTags = values.countries
    ?.split(',')
    .map((name) => `en:${name.trim().toLowerCase().replace(/^en:/, '').replaceAll(' ', '-')}`);
  // npm runs scripts in the package root; a relative path means the directory in which the command was typed.
  process.chdir(String(process.env.INIT_CWD ?? '.'));
  // An explicit exit lets the build remove its work directory.
  process.once('SIGINT', () => process.exit(130));
  const outputDirectory = values.output;
  printSummary(
    await buildCatalog({ source, outputDirectory, countryTags, onProgress: createProgressPrinter() }),
    outputDirectory,
  );
}

runBuild().catch((error: Error) => {
  const cause = error.cause instanceof Error ? ` (${error.cause.message})` : '';
  console.error(`The catalog is unchanged. ${error.message}${cause}`);
  process.exit(1);
});
