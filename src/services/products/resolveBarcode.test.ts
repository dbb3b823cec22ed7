import { ApiError } from '../api/ApiClient';
import { createMemoryStorage } from '../storage/testing/memoryStorage';
import { createProductCache } from './productCache';
import { resolveBarcode } from './resolveBarcode';

const { signal } = new AbortController();
const PRODUCT = {
  barcode: '0042563008123',
  name: 'Custard',
  ingredientsText: 'Milk, sugar',
  fatPer100g: 3,
  source: 'catalog',
};
const OWN_PRODUCT = { ...PRODUCT, fatPer100g: 12, source: 'userLabel' };

function createResolver(storage = createMemoryStorage(), userId = 'user-1') {
  const call = jest.fn().mockResolvedValue({ product: PRODUCT });
  const request = { barcode: PRODUCT.barcode, requestId: 'request-1', isQuotaExhausted: false, signal };
  return {
    call,
    resolve: (changes = {}) =>
      resolveBarcode({ call }, createProductCache(storage, userId, signal), { ...request, ...changes }),
    failWith: (code) => call.mockRejectedValue(new ApiError(code, 'Simulated failure')),
  };
}

test.each(['offline', 'timeout', 'internal'])('after %s, only a product scanned before opens', async (code) => {
  const storage = createMemoryStorage();
  const [owner, otherUser] = [createResolver(storage), createResolver(storage, 'user-2')];
  await owner.resolve();
  owner.failWith(code);
  otherUser.failWith(code);
  expect(await owner.resolve()).toEqual({ status: 'found', product: PRODUCT });
  expect(await owner.resolve({ ownProduct: OWN_PRODUCT })).toEqual({ status: 'found', product: OWN_PRODUCT });
  await expect(owner.resolve({ barcode: '0012340000053' })).rejects.toMatchObject({ code });
  await expect(otherUser.resolve()).rejects.toMatchObject({ code });
});

test('the device copy does not override a refusal', async () => {
  const { resolve, failWith } = createResolver();
  await resolve();
  failWith('quotaExceeded');
  await expect(resolve()).rejects.toMatchObject({ code: 'quotaExceeded' });
});

test("the user's own label is counted without a lookup", async () => {
  const { resolve, call } = createResolver();
  expect(await resolve({ ownProduct: OWN_PRODUCT })).toMatchObject({ product: OWN_PRODUCT });
  expect(call.mock.calls.map(([name]) => name)).toEqual(['countLabelScan']);
});

test('an in-store code needs its label, and a scan to pay for it', async () => {
  const { resolve, call } = createResolver();
  expect(await resolve({ barcode: '2012345001992' })).toEqual({ status: 'needsLabel' });
  await expect(resolve({ barcode: '2012345001992', isQuotaExhausted: true })).rejects.toMatchObject({
    code: 'quotaExceeded',
  });
  expect(call).not.toHaveBeenCalled();
});

test('a full disk does not hide a result', async () => {
  const { resolve } = createResolver({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  });
  expect(await resolve()).toMatchObject({ product: PRODUCT });
});
