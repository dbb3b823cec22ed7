/**
 * A shard file is a header of little-endian 32-bit integers (format version, block count, the offset of each block,
 * the file length), followed by the blocks. A block is Brotli-compressed text with one product per line. The hash of
 * a barcode selects its shard and its block, so a lookup decompresses one block whatever the catalog's size.
 */
import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, brotliDecompressSync, constants } from 'node:zlib';
import { BARCODE_LENGTH, type Product } from '@gallwise/core';

export const SHARD_COUNT = 64;
const FORMAT_VERSION = 1;
const PRODUCTS_PER_BLOCK = 150;
const FIELD_BYTE_COUNT = 4;
const FIXED_FIELD_COUNT = 2;
const COMPRESSION_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_LGWIN]: 17 } };

type ProductFields = [
  name: string,
  ingredientsText: string,
  fatPer100g: number | null,
  servingGrams: number | null,
  category?: string,
];

const compressBlock = promisify(brotliCompress);

/** FNV-1a, with the high bits folded into the low ones that select the shard. */
export function hashBarcode(barcode: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < BARCODE_LENGTH; index += 1)
    hash = Math.imul(hash ^ barcode.charCodeAt(index), 0x01000193);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function getShardIndex(barcode: string): number {
  return hashBarcode(barcode) % SHARD_COUNT;
}

function getBlockIndex(barcode: string, blockCount: number): number {
  return Math.floor(hashBarcode(barcode) / SHARD_COUNT) % blockCount;
}

export function getShardFileName(shardIndex: number): string {
  return `products-${String(shardIndex).padStart(2, '0')}.bin`;
}

function formatLine({ barcode, name, ingredientsText, fatPer100g, servingGrams, category }: Product): string {
  const fields: ProductFields = [name, ingredientsText, fatPer100g ?? null, servingGrams ?? null];
  if (category) fields.push(category);
  return `\n${barcode}${JSON.stringify(fields)}`;
}

function findInBlock(block: Buffer, barcode: string): Product | null {
  const lineStart = block.indexOf(`\n${barcode}`) + 1;
  if (lineStart === 0) return null;
  const json = block.toString('utf8', lineStart + BARCODE_LENGTH, block.indexOf('\n', lineStart));
  const [name, ingredientsText, fatPer100g, servingGrams, category] = JSON.parse(json) as ProductFields;
  return {
    barcode,
    name,
    ingredientsText,
    ...(fatPer100g !== null && { fatPer100g }),
    ...(servingGrams !== null && { servingGrams }),
    ...(category && { category }),
    source: 'catalog',
  };
}

/** Returns the content of the shard file for `products`, which must have distinct barcodes of one shard. */
export async function encodeShard(products: readonly Product[]): Promise<Buffer> {
  const blockCount = Math.max(1, Math.round(products.length / PRODUCTS_PER_BLOCK));
  const blockTexts = new Array<string>(blockCount).fill('');
  for (const product of products) blockTexts[getBlockIndex(product.barcode, blockCount)] += formatLine(product);
  const blocks: Buffer[] = [];
  for (const text of blockTexts) blocks.push(await compressBlock(`${text}\n`, COMPRESSION_OPTIONS));

  const header = Buffer.alloc((FIXED_FIELD_COUNT + blockCount + 1) * FIELD_BYTE_COUNT);
  let offset = header.length;
  const fields = [FORMAT_VERSION, blockCount, offset, ...blocks.map((block) => (offset += block.length))];
  fields.forEach((value, index) => header.writeUInt32LE(value, index * FIELD_BYTE_COUNT));
  return Buffer.concat([header, ...blocks]);
}

async function readRange(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  if (bytesRead < length) throw new Error('A catalog shard is truncated. Run `npm run catalog:build` again.');
  return buffer;
}

async function readFieldPair(file: FileHandle, fieldIndex: number): Promise<[number, number]> {
  const bytes = await readRange(file, fieldIndex * FIELD_BYTE_COUNT, 2 * FIELD_BYTE_COUNT);
  return [bytes.readUInt32LE(0), bytes.readUInt32LE(FIELD_BYTE_COUNT)];
}

export async function findInShard(shardPath: string, barcode: string): Promise<Product | null> {
  const file = await open(shardPath);
  try {
    const [formatVersion, blockCount] = await readFieldPair(file, 0);
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`${shardPath} has format version ${formatVersion}; expected ${FORMAT_VERSION}.`);
    }
    const [start, end] = await readFieldPair(file, FIXED_FIELD_COUNT + getBlockIndex(barcode, blockCount));
    return findInBlock(brotliDecompressSync(await readRange(file, start, end - start)), barcode);
  } finally {
    await file.close();
  }
}
