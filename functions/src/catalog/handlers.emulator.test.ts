import { randomUUID } from 'node:crypto';
import { DEMO_PRODUCTS, UNKNOWN_DEMO_BARCODE } from '../../../dev/demoProducts';
import { callFunction, createTestAccount, postToFunction } from '../../../dev/scripts/testAccounts';

const [PRODUCT] = DEMO_PRODUCTS;
const createRequest = (fields) => ({ requestId: randomUUID(), timeZone: 'Europe/London', ...fields });

test('a product counts once per request id, also when its label follows', async () => {
  const account = await createTestAccount();
  const request = createRequest({ code: PRODUCT.barcode, barcode: PRODUCT.barcode });
  const expectedUsage = { barcodeScans: { usedCount: 1 } };
  expect(await callFunction(account, 'lookupBarcode', request)).toMatchObject({
    product: PRODUCT,
    usage: expectedUsage,
  });
  expect(await callFunction(account, 'lookupBarcode', request)).toMatchObject({ usage: expectedUsage });
  expect(await callFunction(account, 'countLabelScan', request)).toMatchObject({ usage: expectedUsage });

  const { usage } = await callFunction(account, 'countLabelScan', { ...request, barcode: UNKNOWN_DEMO_BARCODE });
  expect(usage).toMatchObject({ barcodeScans: { usedCount: 2 }, photoScans: { usedCount: 0 } });
});

test('an invalid, unknown or in-store code and a product without a score cost nothing', async () => {
  const account = await createTestAccount();
  for (const [code, status] of [
    ['4311501062448', 400],
    ['../products-00', 400],
    [UNKNOWN_DEMO_BARCODE, 404],
    ['2012345001992', 404],
  ]) {
    expect((await postToFunction('lookupBarcode', createRequest({ code }), account.idToken)).status).toBe(status);
  }
  const product = DEMO_PRODUCTS.find(({ ingredientsText }) => ingredientsText === '');
  expect(await callFunction(account, 'lookupBarcode', createRequest({ code: product.barcode }))).toMatchObject({
    product,
    usage: { barcodeScans: { usedCount: 0 } },
  });
});
