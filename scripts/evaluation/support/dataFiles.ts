import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

/** Reads the gzipped JSON Lines file at `relativePath` in `dataDirectory`. */
export function readJsonLines<Row>(dataDirectory: string, relativePath: string): Row[] {
  return gunzipSync(readFileSync(path.join(dataDirectory, relativePath)))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Row);
}

/** Reads a CSV file with a header row. A numeric cell becomes a number, and an empty one null. */
export function readCsvRows<Row>(dataDirectory: string, relativePath: string): Row[] {
  const text = readFileSync(path.join(dataDirectory, relativePath), 'utf8');
  return Papa.parse<Row>(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

/** Imports a baseline or simulator from the directory `tools` beside `dataDirectory`. */
export function importTool<Tool>(dataDirectory: string, fileName: string): Promise<Tool> {
  return import(pathToFileURL(path.join(dataDirectory, '../tools', fileName)).href) as Promise<Tool>;
}
