import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

type Evaluation = { evaluate: (dataDirectory: string) => Promise<void> };

const EVALUATION_DIRECTORY = path.join(__dirname, 'evaluation');
const FILE_SUFFIX = '.eval.ts';

async function runEvaluations([dataDirectory, ...selectedNames]: string[]): Promise<void> {
  const names = readdirSync(EVALUATION_DIRECTORY)
    .filter((file) => file.endsWith(FILE_SUFFIX))
    .map((file) => path.basename(file, FILE_SUFFIX));
  if (!dataDirectory || selectedNames.some((name) => !names.includes(name))) {
    throw new Error(`Usage: npm run eval -- <data directory> [${names.join(' | ')}]`);
  }
  for (const name of selectedNames.length > 0 ? selectedNames : names) {
    console.log(`\n# ${name}`);
    const moduleUrl = pathToFileURL(path.join(EVALUATION_DIRECTORY, name + FILE_SUFFIX));
    const { evaluate } = (await import(moduleUrl.href)) as Evaluation;
    await evaluate(path.resolve(dataDirectory));
  }
}

runEvaluations(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
