import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { computeCheckDigit, productSchema } from '@gallwise/core';
import { createShardedCatalog } from '../../functions/src/catalog';
import { getShardFileName, getShardIndex } from '../../functions/src/catalog/shardFormat';
import { buildCatalog } from './buildCatalog';

const COLUMNS =
  'fat_100g url code brands last_modified_t countries_tags serving_quantity saturated-fat_100g product_name ingredients_text'.split(
    ' ',
  );
const BARCODE = '0042563008123';
const ROW = { code: BARCODE, product_name: 'Custard', ingredients_text: 'Milk, sugar', fat_100g: '3' };

let directory, outputDirectory, catalog;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'catalog-test-'));
  outputDirectory = path.join(directory, 'catalog');
  catalog = createShardedCatalog(outputDirectory);
});
afterEach(() => rmSync(directory, { recursive: true }));

function encodeExport(rows) {
  const lines = rows.map((row) => (typeof row === 'string' ? row : COLUMNS.map((name) => row[name] ?? '').join('\t')));
  return gzipSync([COLUMNS.join('\t'), ...lines].join('\n'));
}

function buildFromBytes(bytes, options = {}) {
  const source = path.join(directory, 'export.csv.gz');
  writeFileSync(source, bytes);
  return buildCatalog({ source, outputDirectory, ...options });
}

const buildFromRows = (rows, options) => buildFromBytes(encodeExport(rows), options);

test('reads columns by name and cleans the text', async () => {
  await buildFromRows([
    {
      code: '42563008123',
      product_name: '"Crème" 12&quot;',
      brands: 'Acme, Acme Group',
      ingredients_text: '_Milk_, sugar &lt;2%',
      fat_100g: '0',
      serving_quantity: '28.349999',
    },
  ]);
  expect(await catalog.findProduct(BARCODE)).toStrictEqual({
    barcode: BARCODE,
    name: 'Acme, "Crème" 12"',
    ingredientsText: 'Milk, sugar <2%',
    fatPer100g: 0,
    servingGrams: 28.35,
    source: 'catalog',
  });
  expect(await catalog.findProduct('0012340000053')).toBeNull();
});

test('keeps the newest duplicate and counts skipped rows by cause', async () => {
  const rows = [
    { ...ROW, last_modified_t: '900' },
    { ...ROW, code: '042563008123', last_modified_t: '3000', fat_100g: '12' },
    { ...ROW, last_modified_t: '2000' },
    { ...ROW, code: '4311501062448' },
    { ...ROW, code: '2012345001992' },
    { ...ROW, code: '96385074', countries_tags: 'en:france,en:spain' },
    { code: '96385074' },
    '',
    'a broken\trow',
  ];
  expect(await buildFromRows(rows, { countryTags: ['en:ireland'] })).toMatchObject({
    rowCount: 8,
    productCount: 1,
    skippedCounts: {
      'older duplicate': 2,
      'invalid barcode': 1,
      'in-store barcode': 1,
      'sold in other countries': 1,
      'no name, ingredients or fat': 1,
      'wrong column count': 1,
    },
  });
  expect(await catalog.findProduct(BARCODE)).toMatchObject({ fatPer100g: 12 });
});

test.each([{ fat_100g: '166' }, { fat_100g: '-1' }, { fat_100g: 'traces' }, { 'saturated-fat_100g': '20' }])(
  'keeps a product without its impossible figure %j',
  async (changes) => {
    expect(await buildFromRows([{ ...ROW, ...changes }])).toMatchObject({ invalidFigureCount: 1 });
    expect(productSchema.parse(await catalog.findProduct(BARCODE))).not.toHaveProperty('fatPer100g');
  },
);

test('finds an 8-digit code under the symbology that the camera reports', async () => {
  await buildFromRows(['00985234', '96385074', '01234565'].map((code) => ({ ...ROW, code, product_name: code })));
  const expectedNames = {
    '0009800000524': '00985234',
    '0000096385074': '96385074',
    '0000001234565': '01234565',
    '0012345000065': '01234565',
  };
  for (const [barcode, name] of Object.entries(expectedNames)) {
    expect(await catalog.findProduct(barcode)).toMatchObject({ barcode, name });
  }
});

test('finds products in shards of several blocks', async () => {
  const barcodes = Array.from(
    { length: 20_000 },
    (_, index) => `${952e9 + index}${computeCheckDigit(`${952e9 + index}`)}`,
  );
  await buildFromRows(barcodes.map((code) => ({ code, product_name: `Crème ${code}` })));
  for (const barcode of barcodes.filter((_, index) => index % 97 === 0)) {
    expect(await catalog.findProduct(barcode)).toMatchObject({ name: `Crème ${barcode}` });
  }
});

test.each([
  ['a truncated download', encodeExport([{ ...ROW, fat_100g: '50' }]).subarray(0, -10), /unexpected end/],
  ['another layout', gzipSync('code,product_name\n1,Custard'), /no column code, product_name/],
  ['no usable row', encodeExport([{ ...ROW, code: '4.2563E+10' }]), /invalid barcode/],
])('%s leaves the old catalog and no work files', async (_, bytes, message) => {
  await buildFromRows([ROW]);
  await expect(buildFromBytes(bytes)).rejects.toThrow(message);
  expect(await catalog.findProduct(BARCODE)).toMatchObject({ fatPer100g: 3 });
  expect(readdirSync(directory)).toEqual(['catalog', 'export.csv.gz']);
});

test('refuses to replace a directory that is no catalog', async () => {
  await expect(buildFromRows([ROW], { outputDirectory: directory })).rejects.toThrow(/holds files but no catalog/);
});

test('streams a URL and reports its HTTP errors', async () => {
  const server = createServer((request, response) =>
    request.url.startsWith('/export.csv.gz') ? response.end(encodeExport([ROW])) : response.writeHead(404).end(),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  try {
    await buildCatalog({ source: `${origin}/export.csv.gz?day=1`, outputDirectory });
    await expect(buildCatalog({ source: `${origin}/missing.csv.gz`, outputDirectory })).rejects.toThrow('HTTP 404');
    expect(await catalog.findProduct(BARCODE)).toMatchObject({ name: 'Custard' });
  } finally {
    server.close().closeAllConnections();
  }
});

test('a missing or truncated shard is an error, not an unknown product', async () => {
  await expect(catalog.findProduct(BARCODE)).rejects.toThrow('ENOENT');
  await buildFromRows([ROW]);
  truncateSync(path.join(outputDirectory, getShardFileName(getShardIndex(BARCODE))), 20);
  await expect(catalog.findProduct(BARCODE)).rejects.toThrow('truncated');
});
