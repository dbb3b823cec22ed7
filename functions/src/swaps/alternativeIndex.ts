/** The index lies in `alternatives/` under the catalog directory: one gzipped JSON array of products per kind. */
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Product } from '@gallwise/core';
import type { AlternativeCollector } from './alternativeCollector';

function getIndexDirectory(catalogDirectory: string): string {
  return path.join(catalogDirectory, 'alternatives');
}

function getKindPath(catalogDirectory: string, kind: string): string {
  return path.join(getIndexDirectory(catalogDirectory), `${encodeURIComponent(kind.replaceAll(' ', '_'))}.json.gz`);
}

export async function writeAlternativeIndex(catalogDirectory: string, collector: AlternativeCollector): Promise<void> {
  await rm(getIndexDirectory(catalogDirectory), { recursive: true, force: true });
  await mkdir(getIndexDirectory(catalogDirectory), { recursive: true });
  for (const [kind, json] of collector.listKinds())
    await writeFile(getKindPath(catalogDirectory, kind), gzipSync(json));
}

/** Resolves to the indexed products of `kind`; empty if the catalog has none. */
export async function readProductsOfKind(catalogDirectory: string, kind: string): Promise<Product[]> {
  try {
    return JSON.parse(gunzipSync(await readFile(getKindPath(catalogDirectory, kind))).toString()) as Product[];
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}
