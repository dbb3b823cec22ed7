import { appendFileSync, existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Product } from '@gallwise/core';
import { encodeShard, getShardFileName, getShardIndex, SHARD_COUNT } from '../../functions/src/catalog/shardFormat';
import { createAlternativeCollector } from '../../functions/src/swaps/alternativeCollector';
import { writeAlternativeIndex } from '../../functions/src/swaps/alternativeIndex';
import { openExportLines } from './exportLines';
import { createRowParser, type SkipCause } from './exportRow';

const PARTITION_BUFFER_LENGTH = 1 << 16;

export type BuildOptions = {
  /** Path or URL of the Open Food Facts CSV export. */
  source: string;
  outputDirectory: string;
  countryTags?: readonly string[];
  onProgress?: (progress: { phase: 'reading' | 'writing'; fraction: number | null; rowCount: number }) => void;
};

export type BuildSummary = {
  rowCount: number;
  productCount: number;
  skippedCounts: Partial<Record<SkipCause, number>>;
  /** Rows that were kept without their fat or serving figure, because it is unreadable or impossible. */
  invalidFigureCount: number;
  shardByteCount: number;
};

type PartitionRow = [modifiedAtSeconds: number, product: Product];

function getPartitionPath(workDirectory: string, shardIndex: number): string {
  return path.join(workDirectory, `${shardIndex}.jsonl`);
}

function countSkippedRow(summary: BuildSummary, cause: SkipCause): void {
  summary.skippedCounts[cause] = (summary.skippedCounts[cause] ?? 0) + 1;
}

/** Appends each usable row to the partition file of its shard, so that only one shard is ever in memory. */
async function partitionRows(options: BuildOptions, workDirectory: string, summary: BuildSummary): Promise<void> {
  const { batches, getReadFraction } = await openExportLines(options.source);
  const buffers = new Array<string>(SHARD_COUNT).fill('');
  const flushBuffer = (shardIndex: number): void => {
    appendFileSync(getPartitionPath(workDirectory, shardIndex), buffers[shardIndex] ?? '');
    buffers[shardIndex] = '';
  };
  let parseRow: ReturnType<typeof createRowParser> | undefined;

  for await (const lines of batches) {
    for (const line of lines) {
      if (!/\S/.test(line)) continue;
      if (!parseRow) {
        parseRow = createRowParser(line, options.countryTags);
        continue;
      }
      summary.rowCount += 1;
      const row = parseRow(line);
      if ('skipCause' in row) {
        countSkippedRow(summary, row.skipCause);
        continue;
      }
      if (row.hasInvalidFigure) summary.invalidFigureCount += 1;
      const shardIndex = getShardIndex(row.product.barcode);
      const json = JSON.stringify([row.modifiedAtSeconds, row.product] satisfies PartitionRow);
      if ((buffers[shardIndex] += `${json}\n`).length > PARTITION_BUFFER_LENGTH) flushBuffer(shardIndex);
    }
    options.onProgress?.({ phase: 'reading', fraction: getReadFraction(), rowCount: summary.rowCount });
  }
  buffers.forEach((_buffer, shardIndex) => flushBuffer(shardIndex));
}

/** Returns the newest product of each barcode in the partition. Of two equally new rows, the later one stands. */
async function readNewestProducts(partitionPath: string, summary: BuildSummary): Promise<Product[]> {
  const rowsByBarcode = new Map<string, PartitionRow>();
  for (const line of (await readFile(partitionPath, 'utf8')).split('\n').slice(0, -1)) {
    const row = JSON.parse(line) as PartitionRow;
    const [modifiedAtSeconds, { barcode }] = row;
    const previousRow = rowsByBarcode.get(barcode);
    if (previousRow) countSkippedRow(summary, 'older duplicate');
    if (!previousRow || modifiedAtSeconds >= previousRow[0]) rowsByBarcode.set(barcode, row);
  }
  return Array.from(rowsByBarcode.values(), ([, product]) => product);
}

function assertReplaceable(directory: string): void {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  if (fileNames.length > 0 && !fileNames.includes(getShardFileName(0))) {
    throw new Error(`${directory} holds files but no catalog, so the build will not replace it.`);
  }
}

/** Builds the catalog beside `outputDirectory` and replaces that directory only when the build has succeeded. */
export async function buildCatalog(options: BuildOptions): Promise<BuildSummary> {
  const outputDirectory = path.resolve(options.outputDirectory);
  assertReplaceable(outputDirectory);
  mkdirSync(path.dirname(outputDirectory), { recursive: true });
  const workDirectory = mkdtempSync(`${outputDirectory}.partial-`);
  const removeWorkDirectory = (): void => rmSync(workDirectory, { recursive: true, force: true });
  process.once('exit', removeWorkDirectory);
  const summary: BuildSummary = {
    rowCount: 0,
    productCount: 0,
    skippedCounts: {},
    invalidFigureCount: 0,
    shardByteCount: 0,
  };

  try {
    await partitionRows(options, workDirectory, summary);
    if (summary.rowCount === 0) throw new Error(`${options.source} has no line after its header.`);
    const stagingDirectory = path.join(workDirectory, 'next');
    mkdirSync(stagingDirectory);
    const collector = createAlternativeCollector();
    for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
      const partitionPath = getPartitionPath(workDirectory, shardIndex);
      const products = await readNewestProducts(partitionPath, summary);
      for (const product of products) collector.add(product);
      const shard = await encodeShard(products);
      await Promise.all([
        writeFile(path.join(stagingDirectory, getShardFileName(shardIndex)), shard),
        rm(partitionPath),
      ]);
      summary.productCount += products.length;
      summary.shardByteCount += shard.length;
      options.onProgress?.({ phase: 'writing', fraction: (shardIndex + 1) / SHARD_COUNT, rowCount: summary.rowCount });
    }
    if (summary.productCount === 0) {
      throw new Error(`None of the ${summary.rowCount} rows is a product: ${JSON.stringify(summary.skippedCounts)}.`);
    }
    await writeAlternativeIndex(stagingDirectory, collector);

    if (existsSync(outputDirectory)) renameSync(outputDirectory, path.join(workDirectory, 'previous'));
    renameSync(stagingDirectory, outputDirectory);
    return summary;
  } finally {
    process.off('exit', removeWorkDirectory);
    removeWorkDirectory();
  }
}
