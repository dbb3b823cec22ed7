import { DEMO_PRODUCTS, UNKNOWN_DEMO_BARCODE } from '../dev/demoProducts';
import { callFunction } from '../dev/scripts/testAccounts';
import { startAsNewUser } from './support/account';
import { auditScreen } from './support/auditScreen';
import { cameraTest as test, createBarcodeFrame } from './support/cameraFeed';
import { clickButton } from './support/controls';
import { expect } from './support/fixtures';
import { getUsedCounts, pickFromLibrary, recordRequests, renderLabel, typeBarcode } from './support/scan';

const [ICE_CREAM, LIGHT_ICE_CREAM] = DEMO_PRODUCTS;
const INCOMPLETE_PRODUCT = DEMO_PRODUCTS.find(({ ingredientsText }) => ingredientsText === '');
const IN_STORE_BARCODE = '2012345001992';

async function listSyncedProducts(account) {
  const reply = await callFunction(account, 'syncRecords', { cursor: null, changes: [] });
  return reply.restorePage.records.filter(({ collection }) => collection === 'products').map(({ record }) => record);
}

test('acceptance 4: a known barcode in view gives a result and counts one scan', async ({ page, setCameraFrame }) => {
  const account = await startAsNewUser(page);
  const lookups = recordRequests(page, 'lookupBarcode');
  await setCameraFrame(await createBarcodeFrame(ICE_CREAM.barcode));
  await page.getByTestId('home-barcode').click();

  await expect(page.getByTestId('meal-title')).toHaveText(ICE_CREAM.name);
  await expect(page.getByTestId('band')).toHaveText('Risky');
  expect(lookups).toHaveLength(1);
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 1 });
});

test('the camera reads UPC-A, UPC-E and EAN-8', async ({ page, setCameraFrame }) => {
  await startAsNewUser(page);
  const lookups = recordRequests(page, 'lookupBarcode');
  await page.route('**/lookupBarcode', (route) => route.abort());
  for (const [format, code] of Object.entries({ UPCA: '042563008123', UPCE: '00985234', EAN8: '96385074' })) {
    await setCameraFrame(await createBarcodeFrame(code, format));
    await page.getByTestId('home-barcode').click();
    await expect(page.getByTestId('scan-failure')).toBeVisible();
    await page.getByTestId('header-back').click();
  }
  expect(lookups.map(({ code }) => code)).toEqual(['0042563008123', '0009800000524', '0000096385074']);
});

test('acceptance 5: an unknown barcode is scored from its label and saved', async ({ page, setCameraFrame }) => {
  const account = await startAsNewUser(page);
  const label = await renderLabel(page, [
    'Ingredients: Wheat flour, butter (milk) 32%, sugar,',
    'cream, salt. May contain nuts.',
    'Typical values     Per 100g     Per 25g serving',
    'Energy     520kcal     130kcal',
    'Fat     29g     7.3g',
    'of which saturates     18g     4.5g',
  ]);
  await setCameraFrame(label);
  await typeBarcode(page, UNKNOWN_DEMO_BARCODE);
  await expect(page.getByText("We don't know this product yet")).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await auditScreen(page, 'label-camera');
  await page.getByTestId('shutter').click();

  const ingredientsText = 'Wheat flour, butter (milk) 32%, sugar, cream, salt. May contain nuts.';
  await expect(page.getByTestId('label-ingredients')).toHaveValue(ingredientsText);
  await expect(page.getByTestId('label-fat')).toHaveValue('29');
  await expect(page.getByTestId('label-serving')).toHaveValue('25');
  await auditScreen(page, 'label-confirm');
  await page.getByTestId('label-name').fill('Shortbread');
  await page.getByTestId('confirm-label').click();

  await expect(page.getByTestId('meal-title')).toHaveText('Shortbread');
  expect(Number(await page.getByTestId('score').textContent())).toBeLessThan(70);
  await expect
    .poll(() => listSyncedProducts(account))
    .toMatchObject([
      { barcode: UNKNOWN_DEMO_BARCODE, source: 'userLabel', ingredientsText, fatPer100g: 29, servingGrams: 25 },
    ]);
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 1 });
});

test('a product with too little information takes two label photos and costs one scan', async ({ page }) => {
  const account = await startAsNewUser(page);
  await typeBarcode(page, INCOMPLETE_PRODUCT.barcode);
  await pickFromLibrary(page, (await renderLabel(page, ['xq zzv wrrk'])).jpeg);
  await expect(page.getByTestId('scan-failure')).toContainText('Retake the photo');
  await auditScreen(page, 'label-unreadable');
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 0 });

  await pickFromLibrary(page, (await renderLabel(page, ['INGREDIENTS: PORK, WATER, SALT, SPICES.'])).jpeg);
  await clickButton(page, 'Photograph the nutrition table');
  const panelLines = ['Nutrition Facts', 'Serving size 2 slices (56g)', 'Calories 190', 'Total Fat 14g     18%'];
  await pickFromLibrary(page, (await renderLabel(page, panelLines)).jpeg);
  await expect(page.getByLabel('Fat per serving')).toHaveValue('14');
  await page.getByTestId('header-back').click();
  await clickButton(page, 'Stay here');
  await page.getByTestId('confirm-label').click();

  await expect(page.getByTestId('meal-title')).toHaveText(INCOMPLETE_PRODUCT.name);
  await expect
    .poll(() => listSyncedProducts(account))
    .toMatchObject([{ ingredientsText: 'PORK, WATER, SALT, SPICES.', fatPer100g: 25, servingGrams: 56 }]);
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 1 });
});

test('a corrected label is free, replaces the result and outranks the catalog', async ({ page }) => {
  const account = await startAsNewUser(page);
  await typeBarcode(page, LIGHT_ICE_CREAM.barcode);
  await expect(page.getByTestId('band')).toHaveText('Lower risk for you');
  await clickButton(page, 'Increase portions');
  await clickButton(page, /Scan the label/);
  await page.getByTestId('skip-label-photo').click();
  await expect(page.getByTestId('label-ingredients')).toHaveValue(LIGHT_ICE_CREAM.ingredientsText);
  await page.getByTestId('label-ingredients').fill('Cream, sugar');
  await page.getByTestId('label-fat').fill('22,5');
  await page.getByTestId('confirm-label').click();
  await expect(page.getByTestId('fat-grams')).toHaveText('34 g fat in your portion');
  await expect(page.getByTestId('band')).toHaveText('Risky');
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 1 });
  await clickButton(page, 'Discard');

  await typeBarcode(page, LIGHT_ICE_CREAM.barcode);
  await expect(page.getByTestId('band')).toHaveText('Risky');
  await expect.poll(() => listSyncedProducts(account)).toMatchObject([{ fatPer100g: 22.5 }]);
});

test('a wrong check digit and an in-store code send no lookup', async ({ page, context }) => {
  await startAsNewUser(page);
  const lookups = recordRequests(page, 'lookupBarcode');
  await typeBarcode(page, '4311501062448');
  await expect(page.getByText("One of the digits isn't right")).toBeVisible();
  await auditScreen(page, 'barcode-entry');
  await page.getByTestId('barcode-input').fill(IN_STORE_BARCODE);
  await page.getByTestId('barcode-submit').click();
  await expect(page.getByText("This is a shop's own barcode")).toBeVisible();
  expect(lookups).toEqual([]);

  await page.getByTestId('skip-label-photo').click();
  await page.getByTestId('confirm-label').click();
  await expect(page.getByText("That isn't enough for a score")).toBeVisible();
  await page.getByTestId('label-ingredients').fill('Pork, salt');
  await context.setOffline(true);
  await page.getByTestId('confirm-label').click();
  await expect(page.getByTestId('scan-failure')).toContainText('Scan needs internet');
  await context.setOffline(false);
  await page.getByTestId('confirm-label').click();
  await expect(page.getByTestId('score')).toBeVisible();
});

test('offline, a product scanned before opens at no cost and a new one waits', async ({ page, context }) => {
  const account = await startAsNewUser(page);
  await typeBarcode(page, ICE_CREAM.barcode);
  await clickButton(page, 'Discard');
  await page.reload();
  const decoderRequest = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm'));
  await page.getByTestId('home-barcode').click();
  await decoderRequest;
  await expect(page.getByTestId('scans-left')).toHaveText('29 scans left this month');
  await auditScreen(page, 'barcode-camera');
  await page.getByTestId('header-back').click();

  await context.setOffline(true);
  await typeBarcode(page, ICE_CREAM.barcode);
  await expect(page.getByTestId('meal-title')).toHaveText(ICE_CREAM.name);
  await clickButton(page, 'Discard');
  await typeBarcode(page, LIGHT_ICE_CREAM.barcode);
  await expect(page.getByTestId('scan-failure')).toContainText('Scan needs internet');
  await auditScreen(page, 'barcode-offline');

  await context.setOffline(false);
  await clickButton(page, 'Try again');
  await expect(page.getByTestId('meal-title')).toHaveText(LIGHT_ICE_CREAM.name);
  expect(await getUsedCounts(account)).toEqual({ photoScans: 0, barcodeScans: 2 });
});
