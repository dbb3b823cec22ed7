import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAlternativeCollector } from './alternativeCollector';
import { readProductsOfKind, writeAlternativeIndex } from './alternativeIndex';

function createProduct(index, fields = {}) {
  const barcode = String(9520000000000 + index);
  return {
    barcode,
    name: 'Light Crème Fraîche',
    ingredientsText: 'Cream',
    fatPer100g: 12,
    source: 'catalog',
    ...fields,
  };
}

function collectProducts(products, maxCharacterCount?) {
  const collector = createAlternativeCollector(maxCharacterCount);
  products.forEach(collector.add);
  return collector;
}

const listKept = (collector) => [...collector.listKinds()].flatMap(([, json]) => JSON.parse(json));
const products = Array.from({ length: 2000 }, (_, index) => createProduct(index));

test('the sample is bounded, independent of input order, and keeps a rare fat range', () => {
  const rareProduct = createProduct(5000, { fatPer100g: 1 });
  expect(listKept(collectProducts(products))).toHaveLength(32);
  expect(listKept(collectProducts([...products].reverse()))).toEqual(listKept(collectProducts(products)));
  expect(listKept(collectProducts([...products, rareProduct]))).toContainEqual(rareProduct);
});

test('the sample shrinks to fit its character budget', () => {
  expect(listKept(collectProducts(products, 10 * JSON.stringify(products[0]).length))).toHaveLength(10);
});

test('a product that can be no alternative is not kept', () => {
  const faults = [{ fatPer100g: undefined }, { ingredientsText: '' }, { fatPer100g: 40 }, { name: 'Zorvath' }];
  expect(listKept(collectProducts(faults.map((fields, index) => createProduct(index, fields))))).toEqual([]);
});

test('the index is read back by kind, and a new build replaces it', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'gallwise-alternatives-'));
  try {
    await writeAlternativeIndex(directory, collectProducts([products[0]]));
    expect(await readProductsOfKind(directory, 'sour cream')).toEqual([products[0]]);
    await writeAlternativeIndex(directory, collectProducts([]));
    expect(await readProductsOfKind(directory, 'sour cream')).toEqual([]);
  } finally {
    await rm(directory, { recursive: true });
  }
});
